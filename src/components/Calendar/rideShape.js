import PropTypes from 'prop-types';

export const rideShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  state: PropTypes.string.isRequired,
  direction: PropTypes.oneOf(['pickup', 'dropoff']).isRequired,
  date: PropTypes.string.isRequired,
  scheduledAt: PropTypes.string.isRequired,
  cutoffAt: PropTypes.string.isRequired,
  childStatus: PropTypes.string.isRequired,
  decision: PropTypes.object,
  pendingChange: PropTypes.oneOf(['confirmed', 'skipped', 'undo']),
  failedChange: PropTypes.object,
});
