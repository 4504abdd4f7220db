import {useState} from 'react';
import FormFooter from '../../components/FormFooter';
import WeeklyGoalStepper from '../../components/stats/WeeklyGoalStepper';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import StatTile from '../../components/StatTile';
import TileRow from '../../components/TileRow';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {formatCount} from '../../domain/format';
import {calculateWeeklyGoalProgress} from '../../domain/weeklyGoal';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AppScreenProps} from '../../navigation/types';
import {
  selectFirstDayOfWeek,
  selectToday,
} from '../../store/device/deviceSlice';
import {selectWeeklyGoalDays} from '../../store/session/sessionSlice';
import {updateUser} from '../../store/session/userThunks';
import {selectCountedDates} from '../../store/stats/habitSelectors';

const WeeklyGoalScreen = ({navigation}: AppScreenProps<'WeeklyGoal'>) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const storedGoalDays = useAppSelector(selectWeeklyGoalDays);
  const countedDates = useAppSelector(selectCountedDates);
  const today = useAppSelector(selectToday);
  const firstDayOfWeek = useAppSelector(selectFirstDayOfWeek);
  const [goalDays, setGoalDays] = useState(storedGoalDays);
  const {visitedDays, weekStreak} = calculateWeeklyGoalProgress(
    countedDates,
    today,
    goalDays,
    firstDayOfWeek,
  );

  const [saveGoal, isSaving] = useAsyncAction(async () => {
    await dispatch(updateUser({weeklyGoalDays: goalDays}));
    showSnackbar('Weekly goal saved');
    // The user can go back while the request is in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <ScreenContainer>
      <ScreenHeader title="Weekly goal" onBack={navigation.goBack} />
      <ScreenScrollView>
        <AppText color="onSurfaceVariant">
          Pick a number you can keep up in a busy week. Rest days are part of
          training.
        </AppText>
        <WeeklyGoalStepper goalDays={goalDays} onChange={setGoalDays} />
        <TileRow>
          <StatTile
            icon="target"
            value={`${visitedDays} of ${goalDays}`}
            label="This week"
          />
          <StatTile
            icon="fire"
            iconColor="streak"
            value={formatCount(weekStreak, 'week')}
            label="Week streak"
          />
        </TileRow>
        <AppText variant="caption" color="onSurfaceVariant">
          Past weeks are measured against this goal too.
        </AppText>
        <FormFooter>
          <Button label="Save" isBusy={isSaving} onPress={saveGoal} />
        </FormFooter>
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default WeeklyGoalScreen;
