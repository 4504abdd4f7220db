module.exports = () => globalThis.stopTestHost();
