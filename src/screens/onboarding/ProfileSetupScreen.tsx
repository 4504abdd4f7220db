const ProfileSetupScreen = () => null;

export default ProfileSetupScreen;
