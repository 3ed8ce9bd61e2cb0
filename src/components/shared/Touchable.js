import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped: it has a role and shows that it was pressed. */
const Touchable = ({ role = 'button', style, ...props }) => (
  <Pressable role={role} {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />
);

Touchable.propTypes = { role: PropTypes.string, style: PropTypes.any };

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

export default Touchable;
