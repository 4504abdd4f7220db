import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Person} from '../../domain/friends';
import {useIsCompact} from '../../hooks/useIsCompact';
import {spacing} from '../../theme';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import RowContent from '../RowContent';

interface PersonRowProps {
  person: Pick<Person, 'userId' | 'handle' | 'displayName' | 'initials'>;
  /** A line under the handle. */
  note?: string;
  toggle?: ReactNode;
  /** Moves under the name when text has little room. */
  button?: ReactNode;
  onOpenOptions?(): void;
}

const PersonRow = ({
  person: {userId, handle, displayName, initials},
  note,
  toggle,
  button,
  onOpenOptions,
}: PersonRowProps) => {
  const isCompact = useIsCompact();

  return (
    <View>
      <RowContent
        title={displayName}
        subtitle={note ? `@${handle}\n${note}` : `@${handle}`}
        leading={<Avatar userId={userId} initials={initials} />}
        trailing={
          <View style={styles.controls}>
            {toggle}
            {!isCompact && button}
            {onOpenOptions && (
              <IconButton
                icon="dots-vertical"
                label={`Options for ${displayName}`}
                onPress={onOpenOptions}
                style={styles.options}
              />
            )}
          </View>
        }
      />
      {isCompact && button && (
        <View style={styles.stackedButton}>{button}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center'},
  options: {marginRight: -spacing.md},
  stackedButton: {paddingBottom: spacing.md},
});

export default PersonRow;
