const DiaryEditorScreen = () => null;

export default DiaryEditorScreen;
