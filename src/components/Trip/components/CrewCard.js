import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from './Card.js';
import CrewMember from './CrewMember.js';
import { ALARM_TYPES } from '../../../../rules/eventTypes.js';
import { space } from '../../../styles/theme.js';
import DispatchActions from '../../shared/DispatchActions.js';

/** Who is on the bus, and how to reach dispatch, unless a missing scan has put that at the top. */
const CrewCard = ({ ride: { id, vehicleNumber, driver, aide, childStatus } }) => {
  const { t } = useTranslation();
  return (
    <Card title={t('common.bus', { bus: vehicleNumber })}>
      <View style={styles.crew}>
        {driver && <CrewMember person={driver} job={t('trip.driver')} />}
        {aide && <CrewMember person={aide} job={t('trip.aide')} />}
      </View>
      {!ALARM_TYPES.includes(childStatus) && <DispatchActions rideId={id} />}
    </Card>
  );
};

CrewCard.propTypes = { ride: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  crew: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});

export default CrewCard;
