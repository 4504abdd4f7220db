import AppText from './AppText';
import BottomSheet from './BottomSheet';
import ButtonRow from './ButtonRow';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isBusy?: boolean;
}

/** Asks before a destructive action. Open while mounted. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isBusy,
}: ConfirmSheetProps) => (
  <BottomSheet title={title} onDismiss={() => !isBusy && onCancel()}>
    <AppText color="onSurfaceVariant">{message}</AppText>
    <ButtonRow
      secondary={{label: cancelLabel, onPress: onCancel, isDisabled: isBusy}}
      primary={{
        label: confirmLabel,
        variant: 'danger',
        onPress: onConfirm,
        isBusy,
      }}
    />
  </BottomSheet>
);

export default ConfirmSheet;
