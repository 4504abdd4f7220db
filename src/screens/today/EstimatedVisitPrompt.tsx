const EstimatedVisitPrompt = () => null;

export default EstimatedVisitPrompt;
