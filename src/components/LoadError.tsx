import {ERROR_MESSAGES} from '../domain/errorMessages';
import EmptyState from './EmptyState';

interface LoadErrorProps {
  title: string;
  message?: string;
  onRetry(): void;
  isRetrying: boolean;
}

const LoadError = ({
  title,
  message = ERROR_MESSAGES.network_unavailable,
  onRetry,
  isRetrying,
}: LoadErrorProps) => (
  <EmptyState
    icon="cloud-off-outline"
    title={title}
    message={message}
    action={{
      label: 'Try again',
      icon: 'refresh',
      variant: 'tonal',
      onPress: onRetry,
      isBusy: isRetrying,
    }}
  />
);

export default LoadError;
