import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';

interface LeaveSheetProps {
  onKeepDraft(): void;
  onDiscard(): void;
  onCancel(): void;
}

const LeaveSheet = ({onKeepDraft, onDiscard, onCancel}: LeaveSheetProps) => (
  <BottomSheet title="Leave without saving?" onDismiss={onCancel}>
    <AppText color="onSurfaceVariant">
      You can keep your changes as a draft on this phone and finish later.
    </AppText>
    <Button label="Keep editing" onPress={onCancel} />
    <Button label="Finish later" variant="tonal" onPress={onKeepDraft} />
    <Button label="Discard changes" variant="dangerText" onPress={onDiscard} />
  </BottomSheet>
);

export default LeaveSheet;
