import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon, {type IconName} from '../Icon';
import IconBadge from '../IconBadge';
import Touchable from '../Touchable';

interface DiaryActionCardProps {
  icon: IconName;
  title: string;
  /** Limited to one line, since it can summarize a whole entry. */
  summary: string;
  trailingIcon?: IconName;
  onPress(): void;
}

const DiaryActionCard = ({
  icon,
  title,
  summary,
  trailingIcon = 'chevron-right',
  onPress,
}: DiaryActionCardProps) => (
  <Touchable
    aria-label={title}
    accessibilityHint={summary}
    onPress={() => onPress()}>
    <Card style={styles.card}>
      <IconBadge name={icon} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {summary}
        </AppText>
      </View>
      <Icon name={trailingIcon} color="onSurfaceVariant" />
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});

export default DiaryActionCard;
