import {StyleSheet, View} from 'react-native';
import {formatVisitTimes} from '../../domain/format';
import type {LocalVisit} from '../../domain/types';
import {useIsCompact} from '../../hooks/useIsCompact';
import {sizes, spacing} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import IconButton from '../IconButton';
import StatusChip from '../StatusChip';
import Touchable from '../Touchable';
import {listVisitNotes} from './visitNotes';

const SOURCES = {
  auto: {icon: 'radar', label: 'Auto'},
  manual: {icon: 'gesture-tap', label: 'Manual'},
} as const;

interface VisitRowProps {
  visit: LocalVisit;
  minutes: number;
  gymName: string | undefined;
  /** True while a change to `visit` is not uploaded yet. */
  isPending: boolean;
  uses24HourClock: boolean;
  onEdit(): void;
  onOpenOptions(): void;
}

const VisitRow = ({
  visit,
  minutes,
  gymName,
  isPending,
  uses24HourClock,
  onEdit,
  onOpenOptions,
}: VisitRowProps) => {
  const isCompact = useIsCompact();
  const source = SOURCES[visit.source];
  const times = formatVisitTimes(visit, uses24HourClock);
  const length = `${minutes} min`;
  const origin = gymName ? `${source.label} · ${gymName}` : source.label;
  const notes = listVisitNotes(visit, isPending);
  const mutedColor =
    visit.refusal || visit.state === 'discarded'
      ? 'onSurfaceVariant'
      : undefined;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[
          times,
          length,
          origin,
          ...notes.map(note => note.text),
        ].join(', ')}
        accessibilityHint="Edits this visit"
        onPress={onEdit}
        style={styles.content}>
        {!isCompact && <IconBadge name={source.icon} color={mutedColor} />}
        <View style={styles.text}>
          <View style={styles.summary}>
            <View style={styles.text}>
              <AppText variant="rowTitle" color={mutedColor}>
                {times}
              </AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {origin}
              </AppText>
            </View>
            <View style={styles.length}>
              {visit.state === 'open' ? (
                <StatusChip tone="live" label={length} />
              ) : (
                <AppText
                  variant="label"
                  color={mutedColor}
                  style={mutedColor && styles.uncounted}>
                  {length}
                </AppText>
              )}
            </View>
          </View>
          {notes.map(({icon, color, text}) => (
            <View key={icon} style={styles.note}>
              <Icon name={icon} size={16} color={color} />
              <AppText variant="caption" color={color} style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${times}`}
        onPress={onOpenOptions}
        style={styles.options}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  length: {minHeight: 40, justifyContent: 'center'},
  text: {flex: 1},
  uncounted: {textDecorationLine: 'line-through'},
  note: {flexDirection: 'row', gap: 6, marginTop: spacing.xs},
  options: {height: sizes.row, marginRight: -spacing.md},
});

export default VisitRow;
