const CodeEntryScreen = () => null;

export default CodeEntryScreen;
