import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
} from 'react';
import MessageSnackbar from '../components/MessageSnackbar';

type ShowSnackbar = (message: string) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider');
  }
  return showSnackbar;
}

export const SnackbarProvider = ({children}: PropsWithChildren) => {
  const [snackbar, setSnackbar] = useState({
    messageId: 0,
    message: '',
    isVisible: false,
  });

  const showSnackbar = useCallback<ShowSnackbar>(
    message =>
      setSnackbar(({messageId}) => ({
        messageId: messageId + 1,
        message,
        isVisible: true,
      })),
    [],
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <MessageSnackbar
        {...snackbar}
        onDismiss={() =>
          setSnackbar(current => ({...current, isVisible: false}))
        }
      />
    </SnackbarContext>
  );
};
