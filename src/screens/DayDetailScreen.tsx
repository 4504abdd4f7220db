const DayDetailScreen = () => null;

export default DayDetailScreen;
