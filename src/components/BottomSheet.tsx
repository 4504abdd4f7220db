import {useEffect, type PropsWithChildren} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSheetRegistration} from '../contexts/SheetContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radii, spacing, useAppTheme} from '../theme';
import AppText from './AppText';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Called on a tap outside and on Android's back button. */
  onDismiss(): void;
}

/** Open while mounted. It renders in a portal, so `children` have no navigation context. */
const BottomSheet = ({title, onDismiss, children}: BottomSheetProps) => {
  const {colors} = useAppTheme();
  const {bottom} = useSafeAreaInsets();
  useSheetRegistration();
  useAnnouncement(title);

  // An open keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={[
          styles.sheet,
          {backgroundColor: colors.surface},
        ]}>
        <ScrollView
          role="dialog"
          aria-label={title}
          bounces={false}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: bottom + spacing.lg},
          ]}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  modal: {justifyContent: 'flex-end', marginBottom: 0},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 20},
});

export default BottomSheet;
