import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import ChildCards from './components/ChildCards.js';
import FailedDecision from '../shared/FailedDecision.js';
import FreshnessNote from './components/FreshnessNote.js';
import HomeChips from './components/HomeChips.js';
import PermissionBanner from './components/PermissionBanner.js';
import PinnedAlarm from './components/PinnedAlarm.js';
import { useScrollToNew } from './useScrollToNew.js';
import { formatDay } from '../../../rules/time.js';
import { useNotificationTaps } from '../../navigation/useNotificationTaps.js';
import { pinnedRidesAtom } from '../../state/atoms/alerts.js';
import { failedDecisionsAtom } from '../../state/atoms/outbox.js';
import { todayAtom } from '../../state/atoms/rides.js';
import AppBadge from '../shared/AppBadge.js';
import Screen from '../shared/Screen.js';
import { usePullToRefresh } from '../shared/usePullToRefresh.js';

const MIN_WIDTH_FOR_DATE = 340;

const HomeScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const today = useAtomValue(todayAtom);
  const pinnedRides = useAtomValue(pinnedRidesAtom);
  const failures = useAtomValue(failedDecisionsAtom);
  const scrollRef = useScrollToNew([...pinnedRides, ...failures]);
  const refreshControl = usePullToRefresh();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForDate = width / fontScale > MIN_WIDTH_FOR_DATE;
  useNotificationTaps();

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      title={
        hasRoomForDate
          ? `${t('common.today')} · ${formatDay(today, i18n.language)}`
          : t('common.today')
      }
      leading={<AppBadge />}
      action={{
        icon: 'cog',
        label: t('home.settings'),
        onPress: () => navigation.navigate('Settings'),
      }}
      chips={<HomeChips />}
      refreshControl={refreshControl}>
      {pinnedRides.map((ride) => (
        <PinnedAlarm key={ride.id} ride={ride} />
      ))}
      {failures.map((failure) => (
        <FailedDecision key={failure.id} failure={failure} />
      ))}
      <FreshnessNote />
      <PermissionBanner />
      <ChildCards />
    </Screen>
  );
};

HomeScreen.propTypes = { navigation: PropTypes.object.isRequired };

export default HomeScreen;
