const PasskeysScreen = () => null;

export default PasskeysScreen;
