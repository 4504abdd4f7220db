import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ButtonRow from '../ButtonRow';

interface UnmovedPinSheetProps {
  onConfirm(): void;
  onCancel(): void;
}

/** A gym saved at the user's home by accident would record a visit there every day. */
const UnmovedPinSheet = ({onConfirm, onCancel}: UnmovedPinSheetProps) => (
  <BottomSheet title="Are you at the gym now?" onDismiss={onCancel}>
    <AppText color="onSurfaceVariant">
      Your gym will be saved right where you are, and time spent here will count
      as a visit.
    </AppText>
    <ButtonRow
      secondary={{label: 'No, go back', onPress: onCancel}}
      primary={{label: 'Yes, save', onPress: onConfirm}}
    />
  </BottomSheet>
);

export default UnmovedPinSheet;
