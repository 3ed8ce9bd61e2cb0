import PropTypes from 'prop-types';

import Touchable from './Touchable.js';

/** A tappable card that a screen reader hears as one `sentence`, which opens with the card's title. */
const CardButton = ({ sentence, ...props }) => <Touchable aria-label={sentence} {...props} />;

CardButton.propTypes = { sentence: PropTypes.string.isRequired };

export default CardButton;
