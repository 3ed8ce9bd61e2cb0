import PropTypes from 'prop-types';
import { View } from 'react-native';

import Touchable from './Touchable.js';

/** A web button's own label should repeat all its text, so the sentence labels its content instead. */
const CardButton = ({ sentence, style, children, ...props }) => (
  <Touchable {...props}>
    <View role="group" aria-label={sentence} style={style}>
      {children}
    </View>
  </Touchable>
);

CardButton.propTypes = {
  sentence: PropTypes.string.isRequired,
  style: PropTypes.any,
  children: PropTypes.node,
};

export default CardButton;
