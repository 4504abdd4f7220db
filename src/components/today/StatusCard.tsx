import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DWELL_MS} from '../../domain/detection/model';
import type {OwnStatus} from '../../domain/ownStatus';
import {MINUTE_MS} from '../../domain/rules';
import {spacing} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import StatusRing from './StatusRing';
import TimerRing from './TimerRing';

const FULL_RING_MINUTES = 60;

const TITLES: Record<OwnStatus['kind'], string> = {
  atGym: 'At the gym now',
  arriving: 'Checking you in',
  visited: 'Visited today',
  tooShort: 'Just a short stay',
  notYet: 'Not yet today',
};

function renderRing(status: OwnStatus): ReactElement {
  switch (status.kind) {
    case 'atGym':
      return (
        <TimerRing
          startMs={Date.parse(status.visit.start)}
          durationMs={FULL_RING_MINUTES * MINUTE_MS}
          caption="this visit"
          color="atGym"
        />
      );
    case 'arriving':
      return (
        <TimerRing
          startMs={status.dwell.startedAt.getTime()}
          durationMs={DWELL_MS}
          isCountdown
          caption="to go"
          color="primary"
        />
      );
    case 'visited':
      return (
        <StatusRing
          progress={1}
          reading={{value: String(status.totalMinutes), caption: 'min today'}}
        />
      );
    case 'tooShort':
      return (
        <StatusRing
          progress={(status.visit.minutes ?? 0) / FULL_RING_MINUTES}
          color="outline"
          reading={{value: String(status.visit.minutes), caption: 'min'}}
        />
      );
    case 'notYet':
      return <StatusRing progress={0} />;
  }
}

interface StatusCardProps {
  status: OwnStatus;
  description: string;
  isBusy: boolean;
  onCheckIn(): void;
  onCheckOut(): void;
}

const StatusCard = ({
  status,
  description,
  isBusy,
  onCheckIn,
  onCheckOut,
}: StatusCardProps) => (
  <Card role="group" aria-label="My status" style={styles.card}>
    {/* The key restarts the ring's fill animation when the status changes. */}
    <View key={status.kind}>{renderRing(status)}</View>
    <View style={styles.details}>
      <View accessible aria-live="polite">
        <AppText variant="cardTitle">{TITLES[status.kind]}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
      {status.kind === 'atGym' ? (
        <Button
          label="Check out"
          icon="exit-run"
          variant="tonal"
          size="small"
          isBusy={isBusy}
          onPress={onCheckOut}
        />
      ) : (
        <Button
          label="Check in"
          icon="map-marker-check"
          variant={status.kind === 'visited' ? 'tonal' : 'primary'}
          size="small"
          isBusy={isBusy}
          onPress={onCheckIn}
        />
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  details: {flex: 1, gap: 10},
});

export default StatusCard;
