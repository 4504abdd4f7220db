const PermissionSetupScreen = () => null;

export default PermissionSetupScreen;
