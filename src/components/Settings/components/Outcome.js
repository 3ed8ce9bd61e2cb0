import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { space } from '../../../styles/theme.js';
import Banner from '../../shared/Banner.js';
import { useAnnouncement } from '../../shared/useAnnouncement.js';

/** How a row's action went, shown under the row and spoken. Nothing without a `message`. */
const Outcome = ({ message, tone = 'danger' }) => {
  useAnnouncement(message);
  return message ? <Banner tone={tone} message={message} style={styles.outcome} /> : null;
};

Outcome.propTypes = { message: PropTypes.string, tone: Banner.propTypes.tone };

const styles = StyleSheet.create({ outcome: { marginBottom: space.md } });

export default Outcome;
