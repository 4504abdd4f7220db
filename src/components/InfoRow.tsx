import {View} from 'react-native';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import RowContent from './RowContent';

interface InfoRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

const InfoRow = ({icon, title, subtitle}: InfoRowProps) => (
  <View accessible>
    <RowContent
      title={title}
      subtitle={subtitle}
      leading={<IconBadge name={icon} />}
    />
  </View>
);

export default InfoRow;
