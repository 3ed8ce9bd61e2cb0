import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { acknowledgeFailure } from '../../../state/actions/decisions.js';
import Banner from '../../shared/Banner.js';
import { expectationKey } from '../rideMarks.js';
import { rideShape } from '../rideShape.js';

const FailedChange = ({ ride, child }) => {
  const { t } = useTranslation();
  const { id, decision, error } = ride.failedChange;
  const cause = t(error === 'cutoff_passed' ? 'calendar.failed.cutoff' : 'calendar.failed.refused');
  return (
    <Banner
      tone="danger"
      icon="alert"
      title={t(`calendar.failed.${decision ?? 'undo'}`)}
      message={`${cause} ${t(expectationKey(ride), { child: child.firstName })}`}
      onDismiss={() => acknowledgeFailure(id)}
    />
  );
};

FailedChange.propTypes = {
  ride: rideShape.isRequired,
  child: PropTypes.shape({ firstName: PropTypes.string }).isRequired,
};

export default FailedChange;
