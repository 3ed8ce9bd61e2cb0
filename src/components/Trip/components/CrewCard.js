import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from './Card.js';
import CrewMember from './CrewMember.js';
import { space } from '../../../styles/theme.js';

const CrewCard = ({ ride: { vehicleNumber, driver, aide } }) => {
  const { t } = useTranslation();
  return (
    <Card title={t('common.bus', { bus: vehicleNumber })}>
      <View style={styles.crew}>
        {driver && <CrewMember person={driver} job={t('trip.driver')} />}
        {aide && <CrewMember person={aide} job={t('trip.aide')} />}
      </View>
    </Card>
  );
};

CrewCard.propTypes = { ride: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  crew: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});

export default CrewCard;
