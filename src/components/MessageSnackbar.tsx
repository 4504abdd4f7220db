import {useEffect} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useTabBarOffset} from '../hooks/useContentStyle';
import {radii, sizes, spacing} from '../theme';

const DISPLAY_DURATION_MS = 4500;

interface MessageSnackbarProps {
  /** A new id restarts the display time, also for a repeated message. */
  messageId: number;
  message: string;
  isVisible: boolean;
  onDismiss(): void;
}

/** Floats above the tab bar and the keyboard, and lets every touch through. */
const MessageSnackbar = ({
  messageId,
  message,
  isVisible,
  onDismiss,
}: MessageSnackbarProps) => {
  const paddingBottom = useTabBarOffset() + sizes.tabBar;

  useEffect(() => {
    // The snackbar is a live region, which only Android announces.
    if (isVisible && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isVisible, message]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.visibleArea}>
        <Snackbar
          key={messageId}
          visible={isVisible}
          duration={DISPLAY_DURATION_MS}
          onDismiss={onDismiss}
          wrapperStyle={{paddingBottom}}
          style={styles.snackbar}>
          {message}
        </Snackbar>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none'},
  visibleArea: {flex: 1},
  snackbar: {
    pointerEvents: 'none',
    marginHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});

export default MessageSnackbar;
