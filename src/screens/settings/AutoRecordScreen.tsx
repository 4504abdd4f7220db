const AutoRecordScreen = () => null;

export default AutoRecordScreen;
