import ConfirmSheet from './ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard(): void;
  onCancel(): void;
}

const DiscardChangesSheet = ({
  onDiscard,
  onCancel,
}: DiscardChangesSheetProps) => (
  <ConfirmSheet
    title="Discard your changes?"
    message="They haven’t been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    onConfirm={onDiscard}
    onCancel={onCancel}
  />
);

export default DiscardChangesSheet;
