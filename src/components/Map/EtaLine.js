import PropTypes from 'prop-types';

import EtaText from './components/EtaText.js';
import { useEtaText } from './useEtaText.js';

/** One line on when the bus comes, for a ride's card. */
const EtaLine = ({ ride }) => {
  const eta = useEtaText(ride);
  return eta && <EtaText eta={eta} variant="heading" />;
};

EtaLine.propTypes = { ride: PropTypes.object.isRequired };

export default EtaLine;
