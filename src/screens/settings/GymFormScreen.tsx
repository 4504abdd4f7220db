const GymFormScreen = () => null;

export default GymFormScreen;
