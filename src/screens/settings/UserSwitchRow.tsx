import type {IconName} from '../../components/Icon';
import SwitchRow from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useOptimisticValue} from '../../hooks/useOptimisticValue';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import {updateUser} from '../../store/session/userThunks';

interface UserSwitchRowProps {
  field: 'notifyMaster' | 'sharingPaused' | 'widgetInitialsOnly';
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Shows the switch as off, and keeps the stored value. */
  isDisabled?: boolean;
}

/** A switch for a setting that the server stores. */
const UserSwitchRow = ({
  field,
  isDisabled,
  ...rowProps
}: UserSwitchRowProps) => {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector(
    state => selectCurrentUser(state)?.[field] === true,
  );
  const [value, changeValue] = useOptimisticValue(storedValue, newValue =>
    dispatch(updateUser({[field]: newValue})),
  );
  return (
    <SwitchRow
      {...rowProps}
      value={value && !isDisabled}
      isDisabled={isDisabled}
      onChange={changeValue}
    />
  );
};

export default UserSwitchRow;
