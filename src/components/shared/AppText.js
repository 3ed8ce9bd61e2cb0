import PropTypes from 'prop-types';
import { Text } from 'react-native';

import { colors, tones, type } from '../../styles/theme.js';

/** All text in the app. `heading` is its level for screen readers. */
const AppText = ({ variant = 'body', tone = 'text', heading, style, ...props }) => (
  <Text
    {...(heading && { role: 'heading', 'aria-level': heading })}
    {...props}
    style={[type[variant], { minWidth: 0, color: tones[tone]?.color ?? colors[tone] }, style]}
  />
);

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(type)),
  tone: PropTypes.oneOf(['text', 'muted', 'inverse', ...Object.keys(tones)]),
  heading: PropTypes.number,
  style: PropTypes.any,
};

export default AppText;
