import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import ActionRow from '../ActionRow';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import type {Person} from '../../domain/friends';

interface PersonOptionsSheetProps {
  person: Person;
  onUnfollow(): void;
  onReport(): void;
  onBlock(): void;
  onDismiss(): void;
}

const PersonOptionsSheet = ({
  person,
  onUnfollow,
  onReport,
  onBlock,
  onDismiss,
}: PersonOptionsSheetProps) => (
  <BottomSheet title={person.displayName} onDismiss={onDismiss}>
    <View>
      {person.isFollowing && (
        <>
          <ActionRow
            icon="account-minus"
            title="Unfollow"
            onPress={onUnfollow}
          />
          <Divider />
        </>
      )}
      <ActionRow
        icon="flag"
        title="Report"
        subtitle="Write an e-mail to our support team"
        onPress={onReport}
      />
      <Divider />
      <ActionRow
        icon="account-cancel"
        title="Block"
        isDestructive
        onPress={onBlock}
      />
    </View>
    <Button label="Cancel" variant="tonal" onPress={onDismiss} />
  </BottomSheet>
);

export default PersonOptionsSheet;
