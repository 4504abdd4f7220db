const {startTestHost} = require('./testHost');

module.exports = async () => {
  globalThis.stopTestHost = await startTestHost();
};
