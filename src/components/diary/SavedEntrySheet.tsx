import {ScrollView, StyleSheet} from 'react-native';
import type {DiaryEntry} from '../../domain/types';
import {radii, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ButtonRow from '../ButtonRow';
import DiaryEntryContent from './DiaryEntryContent';

interface SavedEntrySheetProps {
  entry: DiaryEntry;
  onKeepDraft(): void;
  onDiscardDraft(): void;
}

/** Shows the stored `entry`, so that the user can choose between it and the draft. */
const SavedEntrySheet = ({
  entry,
  onKeepDraft,
  onDiscardDraft,
}: SavedEntrySheetProps) => {
  const {colors} = useAppTheme();
  return (
    <BottomSheet title="The saved entry" onDismiss={onKeepDraft}>
      <AppText color="onSurfaceVariant">
        Saving your draft replaces this. Discard the draft to keep this instead.
      </AppText>
      <ScrollView
        nestedScrollEnabled
        style={[styles.entry, {borderColor: colors.outlineVariant}]}
        contentContainerStyle={styles.entryContent}>
        <DiaryEntryContent entry={entry} />
      </ScrollView>
      <ButtonRow
        secondary={{label: 'Keep my draft', onPress: onKeepDraft}}
        primary={{
          label: 'Discard draft',
          variant: 'danger',
          onPress: onDiscardDraft,
        }}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  entry: {
    maxHeight: 240,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  entryContent: {paddingHorizontal: spacing.lg},
});

export default SavedEntrySheet;
