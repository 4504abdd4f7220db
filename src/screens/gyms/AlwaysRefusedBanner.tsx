import {StyleSheet, View} from 'react-native';
import {findLocationProblem} from '../../domain/autoRecord';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectPermissions} from '../../store/device/deviceSlice';
import {spacing} from '../../theme';
import ProblemBanner from '../autoRecord/ProblemBanner';

const AlwaysRefusedBanner = () => {
  const permissions = useAppSelector(selectPermissions);
  // `denied` is also the status before the first prompt, which follows Gym setup.
  const isRefused =
    findLocationProblem(permissions) === 'alwaysDenied' &&
    permissions.locationAlways === 'blocked';

  if (!isRefused) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <ProblemBanner problem="alwaysDenied" />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
});

export default AlwaysRefusedBanner;
