const FriendsScreen = () => null;

export default FriendsScreen;
