import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {spacing} from '../../theme';
import AppText from '../AppText';

interface FigureRowProps {
  figures: {label: string; value: string}[];
}

/** Large numbers side by side, each above its label. */
const FigureRow = ({figures}: FigureRowProps) => {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <AppText
            variant="cardTitle"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={!isCompact && styles.largeValue}>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.6}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  figure: {flex: 1},
  largeValue: {fontSize: 24, lineHeight: 30},
});

export default FigureRow;
