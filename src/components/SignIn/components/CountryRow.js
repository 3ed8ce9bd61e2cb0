import { getCountryCallingCode } from 'libphonenumber-js';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { flagOf } from './flagOf.js';
import { layout, sizes, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Touchable from '../../shared/Touchable.js';

const CountryRow = ({ code, name, onSelect }) => (
  <Touchable onPress={() => onSelect(code)} style={styles.row}>
    <AppText aria-hidden variant="title">
      {flagOf(code)}
    </AppText>
    <AppText style={layout.fill}>{name}</AppText>
    <AppText tone="muted">+{getCountryCallingCode(code)}</AppText>
  </Touchable>
);

CountryRow.propTypes = {
  code: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.bar, paddingHorizontal: space.xl },
});

export default CountryRow;
