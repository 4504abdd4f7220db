import {formatTimer} from '../../domain/format';
import {SECOND_MS} from '../../domain/rules';
import {useElapsedSeconds} from '../../hooks/useElapsedSeconds';
import type {ColorName} from '../../theme';
import StatusRing from './StatusRing';

interface TimerRingProps {
  startMs: number;
  /** The elapsed time at which the ring is full. */
  durationMs: number;
  isCountdown?: boolean;
  caption: string;
  color: ColorName;
}

/** The only component of Today that renders every second. */
const TimerRing = ({
  startMs,
  durationMs,
  isCountdown,
  caption,
  color,
}: TimerRingProps) => {
  const elapsedSeconds = useElapsedSeconds(startMs);
  const totalSeconds = durationMs / SECOND_MS;
  const seconds = isCountdown
    ? Math.max(totalSeconds - elapsedSeconds, 0)
    : elapsedSeconds;
  return (
    <StatusRing
      progress={elapsedSeconds / totalSeconds}
      color={color}
      reading={{value: formatTimer(seconds), caption}}
    />
  );
};

export default TimerRing;
