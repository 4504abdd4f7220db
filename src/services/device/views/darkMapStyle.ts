import type {MapStyleElement} from 'react-native-maps';
import {darkTheme} from '../../../theme';

const {colors} = darkTheme;

function createRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return {featureType, elementType, stylers: [{color}]};
}

/** The dark theme for Google Maps. Apple Maps has its own. */
export const darkMapStyle = [
  createRule('all', 'geometry', colors.surface),
  createRule('all', 'labels.text.fill', colors.onSurfaceVariant),
  createRule('all', 'labels.text.stroke', colors.gradientStart),
  createRule('landscape.man_made', 'geometry.stroke', colors.outline),
  createRule('poi.park', 'geometry', colors.atGymContainer),
  createRule('road', 'geometry', colors.track),
  createRule('water', 'geometry', colors.gradientStart),
];
