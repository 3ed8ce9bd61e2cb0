import PropTypes from 'prop-types';

export const messageShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  sender: PropTypes.oneOf(['parent', 'dispatch']).isRequired,
  body: PropTypes.string.isRequired,
  sentAt: PropTypes.string.isRequired,
  rideId: PropTypes.string,
  status: PropTypes.oneOf(['sending', 'sent', 'failed']).isRequired,
  delivery: PropTypes.string,
});
