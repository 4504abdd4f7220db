import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import RowContent from '../../components/RowContent';
import Touchable from '../../components/Touchable';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectCurrentUser} from '../../store/session/sessionSlice';

const ProfileRow = ({onPress}: {onPress(): void}) => {
  const user = useAppSelector(selectCurrentUser);
  if (!user?.displayName || !user.initials) {
    return null;
  }
  return (
    <Touchable accessibilityHint="Edits your name and handle" onPress={onPress}>
      <RowContent
        title={user.displayName}
        subtitle={`@${user.handle}`}
        leading={<Avatar userId={user.id} initials={user.initials} />}
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
      />
    </Touchable>
  );
};

export default ProfileRow;
