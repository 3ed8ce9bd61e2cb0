import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';

import AlertsScreen from '../components/Alerts/AlertsScreen.js';
import CalendarScreen from '../components/Calendar/CalendarScreen.js';
import DispatchScreen from '../components/Dispatch/DispatchScreen.js';
import HomeScreen from '../components/Home/HomeScreen.js';
import MapScreen from '../components/Map/MapScreen.js';
import AcceptNoticeScreen from '../components/Notice/AcceptNoticeScreen.js';
import NoticeScreen from '../components/Notice/NoticeScreen.js';
import PermissionScreen from '../components/Notice/PermissionScreen.js';
import SettingsScreen from '../components/Settings/SettingsScreen.js';
import CodeScreen from '../components/SignIn/CodeScreen.js';
import PhoneScreen from '../components/SignIn/PhoneScreen.js';
import TripScreen from '../components/Trip/TripScreen.js';
import UnlockScreen from '../components/Unlock/UnlockScreen.js';

const Stack = createNativeStackNavigator();

/**
 * The first screen of each phase is where it opens. A screen outside the phase does not exist, so
 * neither Back, a link nor a notification can reach a child's data around a gate.
 */
const SCREENS = {
  signedOut: { Phone: PhoneScreen, Code: CodeScreen, Notice: NoticeScreen },
  locked: { Unlock: UnlockScreen, Notice: NoticeScreen },
  needsNotice: { AcceptNotice: AcceptNoticeScreen },
  needsPermission: { Permission: PermissionScreen },
  ready: {
    Home: HomeScreen,
    Alerts: AlertsScreen,
    Calendar: CalendarScreen,
    Dispatch: DispatchScreen,
    Map: MapScreen,
    Trip: TripScreen,
    Settings: SettingsScreen,
    Notice: NoticeScreen,
  },
};

// From iOS 26 a swipe anywhere goes back, which would take a drag of the map for one.
const OPTIONS = { headerShown: false, animation: 'fade', fullScreenGestureEnabled: false };

const Routes = ({ phase }) => (
  <Stack.Navigator screenOptions={OPTIONS}>
    <Stack.Group navigationKey={phase}>
      {Object.entries(SCREENS[phase]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Group>
  </Stack.Navigator>
);

Routes.propTypes = { phase: PropTypes.oneOf(Object.keys(SCREENS)).isRequired };

export default Routes;
