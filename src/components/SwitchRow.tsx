import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../contexts/ReducedMotionContext';
import {radii, useAppTheme} from '../theme';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import RowContent from './RowContent';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, for touch and for screen readers. */
const SwitchRow = ({
  icon,
  title,
  subtitle,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) => {
  const {colors} = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const offset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: offset,
      duration: isMotionReduced ? 0 : 150,
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, offset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}>
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={icon && <IconBadge name={icon} />}
        trailing={
          <View
            style={[
              styles.track,
              {backgroundColor: value ? colors.primary : colors.track},
              isDisabled && styles.disabled,
            ]}>
            <Animated.View
              style={[
                styles.thumb,
                {
                  backgroundColor: value
                    ? colors.onPrimary
                    : colors.switchThumb,
                  transform: [{translateX}],
                },
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: {width: 48, height: 28, padding: 3, borderRadius: radii.pill},
  thumb: {width: 22, height: 22, borderRadius: radii.pill},
  disabled: {opacity: 0.4},
});

export default SwitchRow;
