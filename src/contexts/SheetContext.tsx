import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** Returns a function that unregisters the sheet. */
type RegisterSheet = () => () => void;

const SheetContext = createContext<RegisterSheet | null>(null);

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useSheetRegistration(): void {
  const registerSheet = useContext(SheetContext);
  if (!registerSheet) {
    throw new Error('useSheetRegistration requires a SheetProvider');
  }
  useEffect(() => registerSheet(), [registerSheet]);
}

/** Renders sheets above `children`. Paper's `Modal` alone lets TalkBack reach the screen behind it. */
export const SheetProvider = ({children}: PropsWithChildren) => {
  const [sheetCount, setSheetCount] = useState(0);
  const hasOpenSheet = sheetCount > 0;

  const registerSheet = useCallback<RegisterSheet>(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <Portal.Host>
        {/* A collapsable view would reparent the native screens whenever these props change. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={
            hasOpenSheet ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </SheetContext>
  );
};

const styles = StyleSheet.create({
  screens: {flex: 1},
});
