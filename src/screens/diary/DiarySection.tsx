import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiaryEntryContent from '../../components/diary/DiaryEntryContent';
import DraftCard from '../../components/diary/DraftCard';
import EmptyState from '../../components/EmptyState';
import SectionHeader from '../../components/SectionHeader';
import StatusChip from '../../components/StatusChip';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectDiaryEntry} from '../../store/diary/diaryEntriesSlice';
import {selectDiaryDraftOrigin} from '../../store/diary/diarySelectors';
import {selectPendingRecordIds} from '../../store/sync/pendingOpsSlice';
import {selectHasLoadedHistory} from '../../store/sync/syncSlice';
import {spacing} from '../../theme';

const DiarySection = ({localDate}: {localDate: string}) => {
  const navigation = useAppNavigation();
  const entry = useAppSelector(state => selectDiaryEntry(state, localDate));
  const draftOrigin = useAppSelector(state =>
    selectDiaryDraftOrigin(state, localDate),
  );
  const pendingRecordIds = useAppSelector(selectPendingRecordIds);
  const hasLoadedHistory = useAppSelector(selectHasLoadedHistory);
  const isEmpty = !entry && !draftOrigin;
  const openEditor = () => navigation.navigate('DiaryEditor', {localDate});

  // The day may still have an entry. The visits section shows the state of the download.
  if (isEmpty && !hasLoadedHistory) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Diary">
        {entry && (
          <Button
            label="Edit"
            accessibilityLabel="Edit diary"
            icon="pencil"
            variant="text"
            size="small"
            onPress={openEditor}
          />
        )}
      </SectionHeader>
      {draftOrigin && <DraftCard origin={draftOrigin} onPress={openEditor} />}
      {entry && (
        <Card style={styles.card}>
          <DiaryEntryContent entry={entry} />
          {pendingRecordIds.has(entry.id) && (
            <View style={styles.uploadStatus}>
              <StatusChip
                tone="warning"
                icon="cloud-upload-outline"
                label="Not uploaded yet"
              />
            </View>
          )}
        </Card>
      )}
      {isEmpty && (
        <EmptyState
          icon="notebook-edit-outline"
          title="Nothing written yet"
          message="Note what you trained and how it felt."
          action={{
            label: 'Write an entry',
            icon: 'pencil',
            variant: 'tonal',
            onPress: openEditor,
          }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  uploadStatus: {alignItems: 'flex-start', paddingBottom: spacing.md},
});

export default DiarySection;
