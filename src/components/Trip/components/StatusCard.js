import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from './Card.js';
import { ALARM_TYPES } from '../../../../rules/eventTypes.js';
import { isOver } from '../../../../rules/rideStatus.js';
import { childAtom } from '../../../state/atoms/rides.js';
import { layout } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Button from '../../shared/Button.js';
import ChildBadge from '../../shared/ChildBadge.js';
import DispatchActions from '../../shared/DispatchActions.js';
import EmergencyNotice from '../../shared/EmergencyNotice.js';
import RideStatus from '../../shared/RideStatus.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** Where the child is on this ride, and what the parent can do about it. */
const StatusCard = ({ ride }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day } = useTimeFormat();
  const child = useAtomValue(childAtom(ride.childId));
  return (
    <Card>
      <View style={layout.row}>
        {child && <ChildBadge child={child} />}
        <View style={layout.fill}>
          {child && (
            <AppText variant="heading" heading={2}>
              {child.firstName}
            </AppText>
          )}
          <AppText variant="small" tone="muted">
            {`${t(`common.ride.${ride.direction}`)} · ${day(ride.date)}`}
          </AppText>
        </View>
      </View>
      <RideStatus ride={ride} />
      {!isOver(ride) && (
        <Button
          kind={ride.state === 'active' ? 'primary' : 'secondary'}
          icon="map-outline"
          label={t('home.openMap')}
          onPress={() => navigation.navigate('Map', { rideId: ride.id }, { pop: true })}
        />
      )}
      <DispatchActions rideId={ride.id} />
      {ALARM_TYPES.includes(ride.childStatus) && <EmergencyNotice />}
    </Card>
  );
};

StatusCard.propTypes = { ride: PropTypes.object.isRequired };

export default StatusCard;
