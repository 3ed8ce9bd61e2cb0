import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../styles/theme.js';

/** One line of chips, which scrolls sideways where they do not fit. */
const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.row}>
    {children}
  </ScrollView>
);

ChipRow.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

export default ChipRow;
