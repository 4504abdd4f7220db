import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import Avatar from '../Avatar';
import Card from '../Card';
import IconBadge from '../IconBadge';
import RowContent from '../RowContent';
import StatusChip from '../StatusChip';

const WelcomeIllustration = () => (
  <View aria-hidden style={styles.illustration}>
    <Card style={styles.friendCard}>
      <RowContent
        title="Maya is at the gym"
        leading={<Avatar userId="2" initials="MC" isAtGym />}
        trailing={<StatusChip label="12 min" tone="live" />}
      />
    </Card>
    <Card style={styles.streakCard}>
      <RowContent
        title="4 days in a row"
        leading={<IconBadge name="fire" color="streak" />}
        trailing={<StatusChip label="Today" icon="check" />}
      />
    </Card>
  </View>
);

const styles = StyleSheet.create({
  illustration: {gap: spacing.md, paddingHorizontal: spacing.sm},
  friendCard: {
    marginRight: spacing.xl,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
  },
  streakCard: {
    marginLeft: spacing.xl,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
  },
});

export default WelcomeIllustration;
