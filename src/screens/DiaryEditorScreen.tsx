import {Keyboard, StyleSheet, View} from 'react-native';
import Button from '../components/Button';
import DeleteEntryButton from '../components/diary/DeleteEntryButton';
import LeaveSheet from '../components/diary/LeaveSheet';
import ScreenContainer from '../components/ScreenContainer';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import {useSnackbar} from '../contexts/SnackbarContext';
import {formatLocalDate} from '../domain/format';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import {useAsyncAction} from '../hooks/useAsyncAction';
import type {AppScreenProps} from '../navigation/types';
import {diaryDraftDiscarded} from '../store/diary/diaryDraftsSlice';
import {selectDiaryEntry} from '../store/diary/diaryEntriesSlice';
import {selectDiaryDraftOrigin} from '../store/diary/diarySelectors';
import {deleteDiaryEntry, saveDiaryEntry} from '../store/diary/diaryThunks';
import {selectIsOffline} from '../store/sync/connectionSlice';
import {saveAndUpload} from '../store/sync/uploadThunks';
import type {AppThunk} from '../store/types';
import {spacing} from '../theme';
import DiaryTextField from './diary/DiaryTextField';
import DraftBanner from './diary/DraftBanner';
import ExerciseList from './diary/ExerciseList';
import {useDiaryForm} from './diary/useDiaryForm';
import {useLeaveGuard} from '../hooks/useLeaveGuard';
import {useScrollIntoView} from './diary/useScrollIntoView';

const DiaryEditorScreen = ({
  navigation,
  route,
}: AppScreenProps<'DiaryEditor'>) => {
  const {localDate} = route.params;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isOffline = useAppSelector(selectIsOffline);
  const entry = useAppSelector(state => selectDiaryEntry(state, localDate));
  const draftOrigin = useAppSelector(state =>
    selectDiaryDraftOrigin(state, localDate),
  );
  const hasChanges = draftOrigin !== undefined;
  const {isLeaving, isBlocked, leaveScreen, cancelLeaving} =
    useLeaveGuard(hasChanges);
  const {scrollViewRef, scrollViewProps, contentRef, scrollIntoView} =
    useScrollIntoView();

  const [writeAndLeave, isWriting] = useAsyncAction(
    async (write: AppThunk, confirmation: string) => {
      await dispatch(write);
      showSnackbar(confirmation);
      leaveScreen();
    },
  );
  const form = useDiaryForm(localDate, isWriting || isLeaving);

  const submitForm = form.handleSubmit(content =>
    writeAndLeave(
      // Rewriting an unchanged entry could replace a newer one from another phone.
      hasChanges ? saveDiaryEntry({localDate, ...content}) : saveAndUpload(),
      isOffline
        ? 'Saved on this phone. It uploads when you’re back online.'
        : 'Diary saved',
    ),
  );

  function handleSave() {
    // The form focuses the first invalid field, and only a change of focus scrolls to it.
    Keyboard.dismiss();
    submitForm();
  }

  const discardDraft = () => dispatch(diaryDraftDiscarded(localDate));

  return (
    <ScreenContainer>
      <ScreenHeader
        title={`Diary · ${formatLocalDate(localDate, 'd MMMM')}`}
        navigationButton="close"
        onBack={navigation.goBack}>
        <Button
          label="Save"
          size="small"
          isBusy={isWriting}
          onPress={handleSave}
        />
      </ScreenHeader>
      <ScreenScrollView ref={scrollViewRef} {...scrollViewProps}>
        <View ref={contentRef} style={styles.content}>
          <DraftBanner
            origin={draftOrigin}
            entry={entry}
            onDiscard={discardDraft}
          />
          <DiaryTextField
            control={form.control}
            scrollIntoView={scrollIntoView}
          />
          <ExerciseList
            form={form}
            localDate={localDate}
            scrollIntoView={scrollIntoView}
          />
          {entry && (
            <DeleteEntryButton
              onDelete={() =>
                writeAndLeave(deleteDiaryEntry(entry), 'Entry deleted')
              }
            />
          )}
        </View>
      </ScreenScrollView>
      {isBlocked && (
        <LeaveSheet
          onCancel={cancelLeaving}
          onKeepDraft={leaveScreen}
          onDiscard={() => {
            leaveScreen();
            discardDraft();
          }}
        />
      )}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});

export default DiaryEditorScreen;
