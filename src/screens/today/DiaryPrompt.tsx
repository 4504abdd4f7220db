const DiaryPrompt = () => null;

export default DiaryPrompt;
