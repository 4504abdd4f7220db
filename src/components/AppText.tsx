import type {ReactNode} from 'react';
import type {TextProps, TextStyle} from 'react-native';
import {Text} from 'react-native-paper';
import {typography, useAppTheme, type ColorName} from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  children: ReactNode;
}

const AppText = ({
  variant = 'body',
  color = 'onSurface',
  align = 'left',
  style,
  ...textProps
}: AppTextProps) => {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
};

export default AppText;
