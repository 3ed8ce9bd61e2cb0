import { View } from 'react-native';

/** The live map of one ride. Route params: `{rideId}`. */
const MapScreen = () => <View />;

export default MapScreen;
