import {StyleSheet, View} from 'react-native';
import {avatarColors, radii, useAppTheme} from '../theme';
import AppText from './AppText';

interface AvatarProps {
  userId: string;
  initials: string;
  size?: number;
  isAtGym?: boolean;
}

function getAvatarColor(userId: string) {
  const checksum = Array.from(userId).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

const Avatar = ({userId, initials, size = 42, isAtGym}: AvatarProps) => {
  const {colors} = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: getAvatarColor(userId)},
      ]}>
      {isAtGym && <View style={[styles.ring, {borderColor: colors.atGym}]} />}
      <AppText
        variant="label"
        color="onAvatar"
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
        {initials}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    top: -4,
    right: -4,
    bottom: -4,
    left: -4,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});

export default Avatar;
