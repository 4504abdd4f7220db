import {View} from 'react-native';

const FakeGymMap = () => <View />;

export default FakeGymMap;
