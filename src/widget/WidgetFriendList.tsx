import {FlexWidget, SvgWidget, TextWidget} from 'react-native-android-widget';
import {LOGO_SVG} from '../assets/logo';
import type {Palette} from '../theme';
import {
  COLUMN_COUNTS,
  ROWS_PER_COLUMN,
  type WidgetFriendsContent,
  type WidgetSize,
} from './widgetContent';
import WidgetFriendRow from './WidgetFriendRow';

interface WidgetFriendListProps {
  content: WidgetFriendsContent;
  size: WidgetSize;
  colors: Palette;
}

// The header ignores the system font scale, which leaves the height to the rows.
const WidgetFriendList = ({content, size, colors}: WidgetFriendListProps) => (
  <FlexWidget style={styles.container}>
    <FlexWidget style={styles.header}>
      <TextWidget
        text={String(content.atGymCount)}
        allowFontScaling={false}
        style={{
          ...styles.count,
          color:
            content.atGymCount > 0 ? colors.primary : colors.onSurfaceVariant,
        }}
      />
      <FlexWidget style={styles.captionContainer}>
        <TextWidget
          text={content.countCaption}
          allowFontScaling={false}
          maxLines={2}
          style={{...styles.caption, color: colors.onSurface}}
        />
      </FlexWidget>
      <SvgWidget svg={LOGO_SVG} style={styles.logo} />
    </FlexWidget>
    <FlexWidget style={styles.columns}>
      {Array.from({length: COLUMN_COUNTS[size]}, (_column, columnIndex) => (
        <FlexWidget key={columnIndex} style={styles.column}>
          {Array.from({length: ROWS_PER_COLUMN}, (_row, rowIndex) => (
            <WidgetFriendRow
              key={rowIndex}
              row={content.rows[columnIndex * ROWS_PER_COLUMN + rowIndex]}
              colors={colors}
            />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
    <TextWidget
      text={content.footer}
      maxLines={1}
      truncate="END"
      style={{...styles.footer, color: colors.onSurfaceVariant}}
    />
  </FlexWidget>
);

export default WidgetFriendList;

const styles = {
  container: {width: 'match_parent', height: 'match_parent'},
  header: {width: 'match_parent', flexDirection: 'row', alignItems: 'center'},
  count: {fontSize: 36, fontWeight: '700'},
  captionContainer: {flex: 1, width: 0, marginLeft: 6},
  caption: {fontSize: 12, fontWeight: '700'},
  logo: {width: 24, height: 24},
  columns: {
    flex: 1,
    width: 'match_parent',
    height: 0,
    flexDirection: 'row',
    flexGap: 20,
    marginVertical: 4,
  },
  column: {flex: 1, width: 0, height: 'match_parent'},
  footer: {fontSize: 11},
} as const;
