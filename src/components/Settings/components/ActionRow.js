import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';

import Row from './Row.js';
import { colors } from '../../../styles/theme.js';
import Icon from '../../shared/Icon.js';

/** A row that opens a screen or does something once. */
const ActionRow = ({ icon = 'chevron-right', busy = false, onPress, ...row }) => (
  <Row
    {...row}
    aria-busy={busy}
    disabled={busy}
    onPress={() => onPress()}
    end={
      busy ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon name={icon} color={colors.muted} />
      )
    }
  />
);

ActionRow.propTypes = {
  icon: PropTypes.string,
  busy: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default ActionRow;
