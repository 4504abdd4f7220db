import {useWindowDimensions} from 'react-native';

const COMPACT_WIDTH = 350;

/** Tells whether text has little room, on a narrow phone or with large system text. */
export function useIsCompact(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
