import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText.js';
import { useAnnouncement } from './useAnnouncement.js';

/** How much room is left in a field, or by how much its text is too long. */
const LengthCounter = ({ length, max }) => {
  const { t } = useTranslation();
  const isOver = length > max;
  const text = t(isOver ? 'common.length.over' : 'common.length.left', {
    count: Math.abs(max - length),
  });
  useAnnouncement(isOver ? text : null);
  return (
    <AppText variant="caption" tone={isOver ? 'danger' : 'muted'} style={styles.counter}>
      {text}
    </AppText>
  );
};

LengthCounter.propTypes = { length: PropTypes.number.isRequired, max: PropTypes.number.isRequired };

const styles = StyleSheet.create({ counter: { textAlign: 'right' } });

export default LengthCounter;
