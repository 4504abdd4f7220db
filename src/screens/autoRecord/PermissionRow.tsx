import {useState} from 'react';
import Button from '../../components/Button';
import IconBadge from '../../components/IconBadge';
import RowContent from '../../components/RowContent';
import StatusChip from '../../components/StatusChip';
import {findNextPrompt} from '../../domain/autoRecord';
import type {PermissionName} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsCompact} from '../../hooks/useIsCompact';
import {selectPermissions} from '../../store/device/deviceSlice';
import {requestPermission} from '../../store/device/deviceThunks';
import {ALWAYS_OPTION} from './autoRecordMessages';
import SystemSettingRow from './SystemSettingRow';

const PERMISSION_CONTENT = {
  locationWhileUsing: {
    icon: 'map-marker',
    title: 'Location while using',
    purpose: 'To find your gym',
    instruction: 'Off. Allow it to find your gym',
  },
  locationAlways: {
    icon: 'radar',
    title: 'Location always',
    purpose: 'To log visits for you',
    instruction: `Off. Choose ${ALWAYS_OPTION}`,
  },
  notifications: {
    icon: 'bell',
    title: 'Notifications',
    purpose: 'When a friend arrives',
    instruction: 'Off. Allow them to get alerts',
  },
} as const;

const PermissionRow = ({name}: {name: PermissionName}) => {
  const dispatch = useAppDispatch();
  const permissions = useAppSelector(selectPermissions);
  const isCompact = useIsCompact();
  // Android leaves a refused permission `denied`, like one that was never requested.
  const [hasPrompted, setHasPrompted] = useState(false);
  const [showPrompt] = useAsyncAction(async () => {
    await dispatch(requestPermission(name));
    setHasPrompted(true);
  });
  const {icon, title, purpose, instruction} = PERMISSION_CONTENT[name];
  const status = permissions[name];

  if (status === 'blocked') {
    return (
      <SystemSettingRow icon={icon} title={title} instruction={instruction} />
    );
  }

  const isRefused = hasPrompted && status === 'denied';
  return (
    <RowContent
      title={title}
      subtitle={isRefused ? instruction : purpose}
      subtitleColor={isRefused ? 'onWarningContainer' : undefined}
      leading={!isCompact && <IconBadge name={icon} />}
      trailing={
        status === 'granted' ? (
          <StatusChip label="On" icon="check" />
        ) : (
          <Button
            label="Allow"
            accessibilityLabel={`Allow ${title.toLowerCase()}`}
            variant={findNextPrompt(permissions) === name ? 'primary' : 'tonal'}
            size="small"
            isDisabled={
              name === 'locationAlways' &&
              permissions.locationWhileUsing !== 'granted'
            }
            onPress={showPrompt}
          />
        )
      }
    />
  );
};

export default PermissionRow;
