import {ActivityIndicator} from 'react-native';
import {useAppTheme} from '../theme';
import Icon, {type IconName} from './Icon';
import IconBadge from './IconBadge';
import RowContent from './RowContent';
import Touchable from './Touchable';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
}

const ActionRow = ({
  icon,
  title,
  subtitle,
  onPress,
  hasChevron,
  isDestructive,
  isBusy = false,
}: ActionRowProps) => {
  const {colors} = useAppTheme();
  const color = isDestructive ? 'error' : undefined;

  return (
    <Touchable aria-busy={isBusy} disabled={isBusy} onPress={() => onPress()}>
      <RowContent
        title={title}
        titleColor={color}
        subtitle={subtitle}
        leading={<IconBadge name={icon} color={color} />}
        trailing={
          isBusy ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />
          )
        }
      />
    </Touchable>
  );
};

export default ActionRow;
