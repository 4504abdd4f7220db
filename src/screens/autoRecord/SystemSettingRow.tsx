import Button from '../../components/Button';
import type {IconName} from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import RowContent from '../../components/RowContent';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useOpenSettings, type SettingsPage} from '../../hooks/useOpenSettings';

interface SystemSettingRowProps {
  icon: IconName;
  title: string;
  instruction: string;
  page?: SettingsPage;
}

/** Something that is off and that only the system settings can turn on. */
const SystemSettingRow = ({
  icon,
  title,
  instruction,
  page = 'app',
}: SystemSettingRowProps) => {
  const isCompact = useIsCompact();
  const openSettings = useOpenSettings(page);
  return (
    <RowContent
      title={title}
      subtitle={instruction}
      subtitleColor="onWarningContainer"
      leading={!isCompact && <IconBadge name={icon} />}
      trailing={
        <Button
          label="Settings"
          accessibilityLabel={`Settings for ${title.toLowerCase()}`}
          variant="tonal"
          size="small"
          onPress={openSettings}
        />
      }
    />
  );
};

export default SystemSettingRow;
