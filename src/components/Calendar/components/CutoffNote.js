import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Banner from '../../shared/Banner.js';
import Button from '../../shared/Button.js';

const CutoffNote = ({ rideId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner icon="lock-outline" message={t('calendar.closed')}>
      <Button
        kind="secondary"
        icon="headset"
        label={t('calendar.contact')}
        onPress={() => navigation.navigate('Dispatch', { rideId })}
      />
    </Banner>
  );
};

CutoffNote.propTypes = { rideId: PropTypes.string.isRequired };

export default CutoffNote;
