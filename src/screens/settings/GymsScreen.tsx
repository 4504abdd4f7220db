const GymsScreen = () => null;

export default GymsScreen;
