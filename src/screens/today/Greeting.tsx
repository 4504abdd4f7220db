import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import {formatLocalDate} from '../../domain/format';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectToday} from '../../store/device/deviceSlice';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import {sizes, spacing} from '../../theme';

const Greeting = ({onOpenProfile}: {onOpenProfile(): void}) => {
  const user = useAppSelector(selectCurrentUser);
  const today = useAppSelector(selectToday);
  if (!user?.displayName || !user.initials) {
    return null;
  }
  // The first word with a letter: "🦊 Imke" is greeted as Imke.
  const firstName = user.displayName
    .split(' ')
    .find(word => word.toLowerCase() !== word.toUpperCase());

  return (
    <View style={styles.greeting}>
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatLocalDate(today)}
        </AppText>
        <AppText role="heading" variant="screenTitle" numberOfLines={1}>
          Hi, {firstName ?? user.displayName}
        </AppText>
      </View>
      <Touchable aria-label="Your profile" onPress={onOpenProfile}>
        <Avatar
          userId={user.id}
          initials={user.initials}
          size={sizes.touchTarget}
        />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  greeting: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});

export default Greeting;
