import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Banner from './Banner.js';
import Button from './Button.js';
import { useTimeFormat } from './useTimeFormat.js';
import { acknowledgeFailure } from '../../state/actions/decisions.js';
import { childAtom } from '../../state/atoms/rides.js';

/** Stays until the parent says that they have seen it: the bus is acting on their old answer. */
const FailedDecision = ({ failure: { id, ride, decision, error } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moment } = useTimeFormat();
  const child = useAtomValue(childAtom(ride?.childId))?.firstName;

  const sentences = [
    child &&
      t('home.failed.ride', {
        child,
        ride: t(`common.ride.${ride.direction}`),
        when: moment(ride.scheduledAt),
      }),
    t(error === 'cutoff_passed' ? 'home.failed.cutoff' : 'home.failed.refused'),
    child && ride.childStatus === 'expected' && t('home.failed.stillExpected', { child }),
    child && ride.childStatus === 'skipped' && t('home.failed.stillSkipped', { child }),
  ];

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t(`home.failed.${decision ?? 'undo'}`)}
      message={sentences.filter(Boolean).join(' ')}>
      <Button
        kind="dark"
        label={t('home.failed.contact')}
        onPress={() => navigation.navigate('Dispatch', { rideId: ride?.id })}
      />
      <Button
        kind="secondary"
        label={t('home.failed.acknowledge')}
        onPress={() => acknowledgeFailure(id)}
      />
    </Banner>
  );
};

FailedDecision.propTypes = {
  failure: PropTypes.shape({
    id: PropTypes.string.isRequired,
    ride: PropTypes.object,
    decision: PropTypes.string,
    error: PropTypes.string,
  }).isRequired,
};

export default FailedDecision;
