import {StyleSheet, View} from 'react-native';
import type {Gym} from '../../domain/types';
import {radii, sizes, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import PickerField from './PickerField';

const NO_GYM = {id: null, name: 'Somewhere else'};

interface GymFieldProps {
  gyms: Gym[];
  gymId: string | null;
  isOpen: boolean;
  onToggle(): void;
  onChange(gymId: string | null): void;
}

const GymField = ({gyms, gymId, isOpen, onToggle, onChange}: GymFieldProps) => {
  const {colors} = useAppTheme();
  const selectedOption = gyms.find(gym => gym.id === gymId) ?? NO_GYM;

  return (
    <>
      <PickerField
        label="Gym"
        value={selectedOption.name}
        icon={isOpen ? 'menu-up' : 'menu-down'}
        isOpen={isOpen}
        onPress={onToggle}
      />
      {isOpen && (
        <View
          role="radiogroup"
          aria-label="Gym"
          style={[styles.options, {backgroundColor: colors.surfaceVariant}]}>
          {[...gyms, NO_GYM].map(option => (
            <Touchable
              key={String(option.id)}
              role="radio"
              aria-label={option.name}
              aria-checked={option === selectedOption}
              onPress={() => {
                onChange(option.id);
                onToggle();
              }}
              style={styles.option}>
              <Icon
                name={
                  option === selectedOption
                    ? 'radiobox-marked'
                    : 'radiobox-blank'
                }
                color="primary"
              />
              <AppText style={styles.name}>{option.name}</AppText>
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  options: {borderRadius: radii.control, paddingVertical: spacing.xs},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: {flex: 1},
});

export default GymField;
