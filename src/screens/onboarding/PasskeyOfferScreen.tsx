const PasskeyOfferScreen = () => null;

export default PasskeyOfferScreen;
