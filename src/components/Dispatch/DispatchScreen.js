import { View } from 'react-native';

const DispatchScreen = () => <View />;

export default DispatchScreen;
