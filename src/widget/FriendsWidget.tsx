import {FlexWidget} from 'react-native-android-widget';
import {TODAY_URL} from '../domain/deepLinks';
import {radii, type Palette} from '../theme';
import type {WidgetContent, WidgetSize} from './widgetContent';
import WidgetFriendList from './WidgetFriendList';
import WidgetMessage from './WidgetMessage';

interface FriendsWidgetProps {
  content: WidgetContent;
  size: WidgetSize;
  colors: Palette;
}

/** The Android widget. The library calls its components directly, so they cannot use hooks. */
const FriendsWidget = ({content, size, colors}: FriendsWidgetProps) => (
  <FlexWidget
    accessibilityLabel={content.accessibilityLabel}
    clickAction="OPEN_URI"
    clickActionData={{uri: TODAY_URL}}
    style={{
      ...styles.container,
      backgroundGradient: {
        from: colors.gradientStart,
        to: colors.gradientEnd,
        orientation: 'TL_BR',
      },
    }}>
    {content.kind === 'message' ? (
      <WidgetMessage content={content} colors={colors} />
    ) : (
      <WidgetFriendList content={content} size={size} colors={colors} />
    )}
  </FlexWidget>
);

export default FriendsWidget;

const styles = {
  container: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: 14,
    paddingTop: 8,
    paddingBottom: 12,
    borderRadius: radii.sheet,
  },
} as const;
