import {SIGN_IN_UNREACHABLE_MESSAGE} from '../../domain/signInForm';
import Button, {type ButtonProps} from '../Button';

interface SignInButtonProps extends ButtonProps {
  /** Why this button's last request failed. */
  errorMessage: string | undefined;
}

/** Becomes the retry button after its request could not reach the server. */
const SignInButton = ({errorMessage, ...buttonProps}: SignInButtonProps) =>
  errorMessage === SIGN_IN_UNREACHABLE_MESSAGE ? (
    <Button {...buttonProps} label="Try again" icon="refresh" />
  ) : (
    <Button {...buttonProps} />
  );

export default SignInButton;
