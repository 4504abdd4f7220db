import {useId} from 'react';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {logoColors} from '../theme';

const Logo = ({size}: {size: number}) => {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logoColors.backgroundStart} />
          <Stop offset="1" stopColor={logoColors.backgroundEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={24} fill={`url(#${gradientId})`} />
      <G fill={logoColors.plates}>
        <Rect x={11} y={39} width={6} height={18} rx={3} />
        <Rect x={19} y={30} width={8} height={36} rx={4} />
        <Rect x={69} y={30} width={8} height={36} rx={4} />
        <Rect x={79} y={39} width={6} height={18} rx={3} />
      </G>
      <Path
        d="M35 49l9 9 17-20"
        fill="none"
        stroke={logoColors.check}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default Logo;
