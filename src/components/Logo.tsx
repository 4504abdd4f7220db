import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {LOGO_SVG} from '../assets/logo';

const Logo = ({size}: {size: number}) => (
  <View aria-hidden>
    <SvgXml xml={LOGO_SVG} override={{width: size, height: size}} />
  </View>
);

export default Logo;
