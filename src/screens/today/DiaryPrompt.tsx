import DiaryActionCard from '../../components/diary/DiaryActionCard';
import DraftCard from '../../components/diary/DraftCard';
import {formatEntrySummary} from '../../domain/diaryFormat';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectToday} from '../../store/device/deviceSlice';
import {selectDiaryEntry} from '../../store/diary/diaryEntriesSlice';
import {
  selectCurrentVisitDate,
  selectDiaryDraftOrigin,
} from '../../store/diary/diarySelectors';

const DiaryPrompt = () => {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const visitDate = useAppSelector(selectCurrentVisitDate);
  const localDate = visitDate ?? today;
  const entry = useAppSelector(state => selectDiaryEntry(state, localDate));
  const draftOrigin = useAppSelector(state =>
    selectDiaryDraftOrigin(state, localDate),
  );
  const openEditor = () => navigation.navigate('DiaryEditor', {localDate});

  if (draftOrigin) {
    return <DraftCard origin={draftOrigin} onPress={openEditor} />;
  }
  if (entry) {
    return (
      <DiaryActionCard
        icon="notebook-check-outline"
        title="In your diary"
        summary={formatEntrySummary(entry)}
        onPress={openEditor}
      />
    );
  }
  if (visitDate) {
    return (
      <DiaryActionCard
        icon="notebook-plus-outline"
        title="Add to your diary"
        summary="What did you train?"
        onPress={openEditor}
      />
    );
  }
  return null;
};

export default DiaryPrompt;
