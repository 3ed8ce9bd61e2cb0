import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import { useCalendarFormat } from '../useCalendarFormat.js';

/** Hidden from screen readers, since each day says its own weekday. */
const WeekdayRow = ({ firstDay }) => {
  const { locale } = useCalendarFormat();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: 7 }, (_, column) => (
        <AppText key={column} variant="caption" tone="muted" style={styles.weekday}>
          {locale.localize.day((firstDay + column) % 7, { width: 'short' })}
        </AppText>
      ))}
    </View>
  );
};

WeekdayRow.propTypes = { firstDay: PropTypes.number.isRequired };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: space.xs },
  weekday: { flex: 1, textAlign: 'center' },
});

export default WeekdayRow;
