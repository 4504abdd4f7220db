import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

/** Renders nothing without a `message`. */
const FieldError = ({message}: {message: string | undefined}) => {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: 6},
  message: {flex: 1},
});

export default FieldError;
