import {FlexWidget, SvgWidget, TextWidget} from 'react-native-android-widget';
import {LOGO_SVG} from '../assets/logo';
import type {Palette} from '../theme';
import type {WidgetMessageContent} from './widgetContent';
import {getAddFriendIcon} from './widgetIcons';

interface WidgetMessageProps {
  content: WidgetMessageContent;
  colors: Palette;
}

const WidgetMessage = ({content, colors}: WidgetMessageProps) => (
  <FlexWidget style={styles.container}>
    <SvgWidget
      svg={content.icon === 'logo' ? LOGO_SVG : getAddFriendIcon(colors)}
      style={styles.icon}
    />
    <TextWidget
      text={content.message}
      style={{...styles.message, color: colors.onSurface}}
    />
  </FlexWidget>
);

export default WidgetMessage;

const styles = {
  container: {
    width: 'match_parent',
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: {width: 40, height: 40, marginBottom: 8},
  message: {width: 104, fontSize: 13, fontWeight: '700', textAlign: 'center'},
} as const;
