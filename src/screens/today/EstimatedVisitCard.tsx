import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {formatLocalDate, formatVisitTimes} from '../../domain/format';
import type {Visit} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {estimateResolved} from '../../store/detection/detectionSlice';
import {selectUses24HourClock} from '../../store/device/deviceSlice';
import {spacing} from '../../theme';
import DeleteVisitSheet from '../visits/DeleteVisitSheet';
import VisitFormSheet from '../visits/VisitFormSheet';

const EstimatedVisitCard = ({visit}: {visit: Visit}) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const [sheet, setSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);

  const confirmEstimate = () => {
    dispatch(estimateResolved(visit.id));
    showSnackbar('Visit confirmed');
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge name="clock-edit-outline" />
        <AppText role="heading" variant="section" style={styles.title}>
          When did you leave?
        </AppText>
        <IconButton
          icon="trash-can-outline"
          label="Delete visit"
          onPress={() => setSheet('delete')}
          style={styles.deleteButton}
        />
      </View>
      <AppText color="onSurfaceVariant">
        We didn’t see you leave on {formatLocalDate(visit.localDate)}, so{' '}
        {formatVisitTimes(visit, uses24HourClock)} is our best guess.
      </AppText>
      <ButtonRow
        secondary={{
          label: 'That’s right',
          size: 'small',
          onPress: confirmEstimate,
        }}
        primary={{
          label: 'Set the time',
          size: 'small',
          onPress: () => setSheet('edit'),
        }}
      />
      {sheet === 'edit' && (
        <VisitFormSheet
          localDate={visit.localDate}
          visit={visit}
          initialOpenField="end"
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <DeleteVisitSheet visit={visit} onClose={closeSheet} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  deleteButton: {marginHorizontal: -10},
});

export default EstimatedVisitCard;
