import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/theme.js';

/** Buttons or chips side by side, wrapping where they do not fit. */
const ButtonRow = ({ children, style }) => <View style={[styles.row, style]}>{children}</View>;

ButtonRow.propTypes = { children: PropTypes.node, style: PropTypes.any };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});

export default ButtonRow;
