const GymSetupScreen = () => null;

export default GymSetupScreen;
