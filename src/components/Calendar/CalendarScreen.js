import { View } from 'react-native';

const CalendarScreen = () => <View />;

export default CalendarScreen;
