const BlockedPeopleScreen = () => null;

export default BlockedPeopleScreen;
