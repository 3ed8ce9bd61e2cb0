import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Card from './Card.js';
import { ALARM_TYPES } from '../../../../rules/eventTypes.js';
import { isOver } from '../../../../rules/rideStatus.js';
import { childAtom } from '../../../state/atoms/rides.js';
import CardHeader from '../../Home/components/CardHeader.js';
import EtaText from '../../Map/components/EtaText.js';
import { useEtaText } from '../../Map/useEtaText.js';
import AlarmActions from '../../shared/AlarmActions.js';
import Button from '../../shared/Button.js';
import EmergencyNotice from '../../shared/EmergencyNotice.js';
import RideStatus from '../../shared/RideStatus.js';
import StateTag from '../../shared/StateTag.js';
import { useRideStatus } from '../../shared/useRideStatus.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** Where the child is on this ride, and what the parent can do about it. */
const StatusCard = ({ ride }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day } = useTimeFormat();
  const child = useAtomValue(childAtom(ride.childId));
  const status = useRideStatus(ride);
  const eta = useEtaText(ride);
  const isActive = ride.state === 'active';
  const isAlarm = ALARM_TYPES.includes(ride.childStatus);

  return (
    <Card>
      {child && (
        <CardHeader
          child={child}
          subtitle={`${t(`common.ride.${ride.direction}`)} · ${day(ride.date)}`}>
          <StateTag state={ride.state} />
        </CardHeader>
      )}
      <RideStatus status={status} />
      {isAlarm && <AlarmActions rideId={ride.id} />}
      {isActive && eta && <EtaText eta={eta} variant="heading" />}
      {!isAlarm && eta?.unavailable && <EmergencyNotice />}
      {!isOver(ride) && (
        <Button
          kind={isActive && !isAlarm ? 'primary' : 'secondary'}
          icon="map-outline"
          label={t('home.openMap')}
          onPress={() => navigation.navigate('Map', { rideId: ride.id }, { pop: true })}
        />
      )}
    </Card>
  );
};

StatusCard.propTypes = { ride: PropTypes.object.isRequired };

export default StatusCard;
