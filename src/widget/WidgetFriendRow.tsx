import {FlexWidget, SvgWidget, TextWidget} from 'react-native-android-widget';
import type {Palette} from '../theme';
import type {WidgetRow} from './widgetContent';
import {getStatusIcon} from './widgetIcons';

interface WidgetFriendRowProps {
  /** An undefined row is an empty slot, which keeps the other rows' height. */
  row: WidgetRow | undefined;
  colors: Palette;
}

const WidgetFriendRow = ({row, colors}: WidgetFriendRowProps) => {
  if (row === undefined) {
    return <FlexWidget style={styles.row} />;
  }
  const statusColor =
    row.state === 'atGym' ? colors.onAtGymContainer : colors.onSurfaceVariant;

  return (
    <FlexWidget style={styles.row}>
      <SvgWidget svg={getStatusIcon(row.state, colors)} style={styles.icon} />
      <FlexWidget style={styles.labelContainer}>
        <TextWidget
          text={row.label}
          maxLines={1}
          truncate="END"
          style={{...styles.label, color: colors.onSurface}}
        />
      </FlexWidget>
      <TextWidget
        text={row.statusText}
        maxLines={1}
        style={{...styles.status, color: statusColor}}
      />
    </FlexWidget>
  );
};

export default WidgetFriendRow;

const styles = {
  row: {
    flex: 1,
    width: 'match_parent',
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  icon: {width: 14, height: 14},
  labelContainer: {flex: 1, width: 0, marginHorizontal: 4},
  label: {fontSize: 13, fontWeight: '500'},
  status: {fontSize: 12},
} as const;
