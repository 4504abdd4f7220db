import {useState} from 'react';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';

const DeleteEntryButton = ({onDelete}: {onDelete(): void}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete entry"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this entry?"
          message="Its text and exercises will be gone for good. Your visits stay."
          confirmLabel="Delete"
          onConfirm={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteEntryButton;
