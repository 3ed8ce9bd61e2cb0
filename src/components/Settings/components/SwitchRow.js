import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import Row from './Row.js';
import { colors } from '../../../styles/theme.js';

/** The whole row is the switch, for thumbs and screen readers; the one drawn in it is a picture. */
const SwitchRow = ({ value, onChange, disabled = false, ...row }) => (
  <Row
    {...row}
    role="switch"
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    end={
      <View aria-hidden inert style={styles.picture}>
        <Switch value={value} disabled={disabled} color={colors.success} />
      </View>
    }
  />
);

SwitchRow.propTypes = {
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  disabled: PropTypes.bool,
};

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });

export default SwitchRow;
