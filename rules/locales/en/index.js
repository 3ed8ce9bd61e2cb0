import alerts from './alerts.js';
import calendar from './calendar.js';
import common from './common.js';
import dispatch from './dispatch.js';
import home from './home.js';
import inbox from './inbox.js';
import map from './map.js';
import notice from './notice.js';
import notifications from './notifications.js';
import settings from './settings.js';
import signIn from './signIn.js';
import texts from './texts.js';
import time from './time.js';
import trip from './trip.js';

export default {
  alerts,
  calendar,
  common,
  dispatch,
  home,
  inbox,
  map,
  notice,
  notifications,
  settings,
  signIn,
  texts,
  time,
  trip,
};
