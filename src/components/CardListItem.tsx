import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {spacing} from '../theme';
import Card from './Card';

interface CardListItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/**
 * One row of a card that a FlatList virtualizes. Each row clips a taller card,
 * so the rows join into one shape with one shadow.
 */
const CardListItem = ({isFirst, isLast, children}: CardListItemProps) => (
  <View
    style={[
      styles.clip,
      isFirst && styles.firstClip,
      isLast && styles.lastClip,
    ]}>
    <Card
      style={[
        styles.card,
        isFirst && styles.firstCard,
        isLast && styles.lastCard,
      ]}
    />
    {!isFirst && <Divider />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  clip: {
    overflow: 'hidden',
    marginHorizontal: -spacing.lg,
    paddingHorizontal: 2 * spacing.lg,
  },
  firstClip: {paddingTop: spacing.md},
  lastClip: {paddingBottom: spacing.lg},
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    top: -spacing.xxl,
    bottom: -spacing.xxl,
  },
  firstCard: {top: spacing.md},
  lastCard: {bottom: spacing.lg},
});

export default CardListItem;
