const NotificationPrompt = () => null;

export default NotificationPrompt;
