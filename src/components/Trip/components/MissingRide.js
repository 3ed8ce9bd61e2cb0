import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { loadRide } from '../../../state/actions/rides.js';
import { rideStatusAtom } from '../../../state/atoms/rides.js';
import EmptyState from '../../shared/EmptyState.js';
import FailedState from '../../shared/FailedState.js';
import LoadingState from '../../shared/LoadingState.js';

/** A ride that the phone does not have, such as one opened from an old alert. */
const MissingRide = ({ rideId }) => {
  const { t } = useTranslation();
  const status = useAtomValue(rideStatusAtom(rideId));
  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <FailedState onRetry={() => loadRide(rideId)} />;
  return <EmptyState icon="calendar-remove-outline" message={t('trip.gone')} />;
};

MissingRide.propTypes = { rideId: PropTypes.string.isRequired };

export default MissingRide;
