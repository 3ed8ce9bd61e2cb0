import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';

import { colors, tones, type } from '../../styles/theme.js';

const TONES = ['text', 'muted', 'inverse', ...Object.keys(tones)];

/** All text in the app. `heading` is its level for screen readers. */
const AppText = ({ variant = 'body', tone = 'text', heading, style, ...props }) => (
  <Text
    {...(heading && { role: 'heading', 'aria-level': heading })}
    {...props}
    style={[type[variant], styles[tone], style]}
  />
);

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(type)),
  tone: PropTypes.oneOf(TONES),
  heading: PropTypes.number,
  style: PropTypes.any,
};

const styles = StyleSheet.create(
  Object.fromEntries(
    TONES.map((tone) => [tone, { minWidth: 0, color: tones[tone]?.color ?? colors[tone] }])
  )
);

export default AppText;
