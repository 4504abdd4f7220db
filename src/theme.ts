import type {TextStyle} from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

const lightPalette = {
  gradientStart: '#FFFFFF',
  gradientEnd: '#B1F0F7',
  surface: '#FFFFFF',
  surfaceVariant: '#EAF8FF',
  track: '#B8E0E7',
  switchThumb: '#FFFFFF',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  accent: '#0095B7',
  accentText: '#006A83',
  onSurface: '#12213A',
  onSurfaceVariant: '#4F6177',
  outline: '#7A8DA3',
  outlineVariant: '#DCE7EE',
  atGym: '#22A855',
  atGymContainer: '#DDF6E5',
  onAtGymContainer: '#11753A',
  streak: '#F07800',
  trophy: '#C98A00',
  warningContainer: '#FFF1DB',
  onWarningContainer: '#7A4300',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E7',
  tabBar: '#133E87',
  onTabBar: '#C9E6F2',
  tabIndicator: '#FFFFFF',
  badge: '#FFA040',
  onBadge: '#12213A',
  onAvatar: '#FFFFFF',
} as const;

export type Palette = Record<keyof typeof lightPalette, `#${string}`>;

const darkPalette: Palette = {
  gradientStart: '#0A1322',
  gradientEnd: '#0B3340',
  surface: '#15243A',
  surfaceVariant: '#1C3350',
  track: '#24465A',
  switchThumb: '#A3B5C9',
  primary: '#A9CBFF',
  onPrimary: '#0A2250',
  accent: '#3CC4E3',
  accentText: '#7EDCF0',
  onSurface: '#EDF4FB',
  onSurfaceVariant: '#A3B5C9',
  outline: '#6C829C',
  outlineVariant: '#283C55',
  atGym: '#46D17E',
  atGymContainer: '#143D2A',
  onAtGymContainer: '#7BE3A2',
  streak: '#FFA040',
  trophy: '#FFC94D',
  warningContainer: '#42300F',
  onWarningContainer: '#FFD79A',
  error: '#FFB4AB',
  onError: '#5C0F0A',
  errorContainer: '#47201F',
  tabBar: '#1B3A6B',
  onTabBar: '#C9E6F2',
  tabIndicator: '#FFFFFF',
  badge: '#FFA040',
  onBadge: '#12213A',
  onAvatar: '#FFFFFF',
};

export const avatarColors = [
  '#133E87',
  '#00748F',
  '#7A3FB0',
  '#B4491F',
  '#A82A62',
  '#2F6F4F',
] as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {
  day: 9,
  control: 12,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {touchTarget: 44, row: 64, tabBar: 68} as const;

export const typography = {
  screenTitle: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  cardTitle: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  section: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  button: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  chip: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
} as const satisfies Record<string, TextStyle>;

/** Maps `palette` onto every Paper color, so that no default color remains. */
function createTheme(base: MD3Theme, palette: Palette, cardShadow?: string) {
  const paperColors: MD3Theme['colors'] = {
    ...palette,
    primaryContainer: palette.surfaceVariant,
    onPrimaryContainer: palette.primary,
    secondary: palette.accentText,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.surfaceVariant,
    onSecondaryContainer: palette.primary,
    tertiary: palette.onAtGymContainer,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.atGymContainer,
    onTertiaryContainer: palette.onAtGymContainer,
    onErrorContainer: palette.error,
    background: palette.gradientStart,
    onBackground: palette.onSurface,
    surfaceDisabled: `${palette.onSurface}1F`,
    onSurfaceDisabled: `${palette.onSurface}61`,
    inverseSurface: palette.onSurface,
    inverseOnSurface: palette.surface,
    inversePrimary: palette.track,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#0A132299',
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  };
  return {...base, colors: {...paperColors, ...palette}, cardShadow};
}

export const lightTheme = createTheme(
  MD3LightTheme,
  lightPalette,
  '0 4px 14px rgba(19, 62, 135, 0.1)',
);

export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export type AppTheme = typeof lightTheme;

export type ColorName = keyof Palette;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
