import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import CrewCard from './components/CrewCard.js';
import MissingRide from './components/MissingRide.js';
import ScheduleCard from './components/ScheduleCard.js';
import StatusCard from './components/StatusCard.js';
import TimelineCard from './components/TimelineCard.js';
import { loadRide } from '../../state/actions/rides.js';
import { rideAtom } from '../../state/atoms/rides.js';
import Screen from '../shared/Screen.js';

const TripScreen = ({ route }) => {
  const { t } = useTranslation();
  const { rideId } = route.params;
  const ride = useAtomValue(rideAtom(rideId));

  useEffect(() => {
    loadRide(rideId);
  }, [rideId]);

  return (
    <Screen title={t('trip.title')} scroll>
      {ride ? (
        <>
          <StatusCard ride={ride} />
          <CrewCard ride={ride} />
          <ScheduleCard ride={ride} />
          <TimelineCard rideId={rideId} />
        </>
      ) : (
        <MissingRide rideId={rideId} />
      )}
    </Screen>
  );
};

TripScreen.propTypes = {
  route: PropTypes.shape({ params: PropTypes.shape({ rideId: PropTypes.string }) }).isRequired,
};

export default TripScreen;
