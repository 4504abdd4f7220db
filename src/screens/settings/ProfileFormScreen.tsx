const ProfileFormScreen = () => null;

export default ProfileFormScreen;
