import {useId} from 'react';
import {Defs, Ellipse, Path, Pattern, Rect} from 'react-native-svg';
import type {LayoutRectangle} from 'react-native';
import {useAppTheme} from '../../src/theme';

const TILE_SIZE = 640;
const LIGHT_COLORS = {
  land: '#EBF0EE',
  street: '#FFFFFF',
  park: '#CDEBCF',
  water: '#BFE2F5',
};
const DARK_COLORS = {
  land: '#26374D',
  street: '#3B506B',
  park: '#24523F',
  water: '#174A6B',
};

/** Fills `area` with a repeating drawing of a town. */
const FakeStreets = ({area}: {area: LayoutRectangle}) => {
  const patternId = useId();
  const {land, street, park, water} = useAppTheme().dark
    ? DARK_COLORS
    : LIGHT_COLORS;

  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={-TILE_SIZE / 2}
          y={-TILE_SIZE / 2}
          width={TILE_SIZE}
          height={TILE_SIZE}>
          <Rect width={TILE_SIZE} height={TILE_SIZE} fill={land} />
          <Path
            d="M0 60H640M0 580H640M80 0V640M330 365V640M330 0V240M0 290H245M540 365V580"
            stroke={street}
            strokeWidth={5}
          />
          <Ellipse cx={510} cy={125} rx={115} ry={100} fill={water} />
          <Rect x={143} y={385} width={84} height={90} rx={8} fill={park} />
          <Rect x={432} y={512} width={94} height={54} rx={8} fill={park} />
          <Path
            d="M245 0V640M415 365V580M0 365H640M0 495H640M0 200H125L515 280L600 200H640"
            fill="none"
            stroke={street}
            strokeWidth={12}
          />
        </Pattern>
      </Defs>
      <Rect {...area} fill={`url(#${patternId})`} />
    </>
  );
};

export default FakeStreets;
