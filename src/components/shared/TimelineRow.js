import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import { colors, radius, space } from '../../styles/theme.js';

/** One thing that happened, behind a coloured bar. `struck` says why it no longer holds. */
const TimelineRow = ({ color, leading, title, detail, time, struck, children }) => {
  const strike = struck && styles.struck;
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { backgroundColor: struck ? colors.hairline : color }]} />
      {leading}
      <View style={styles.words}>
        <View style={styles.top}>
          <AppText variant="label" style={[styles.title, strike]}>
            {title}
          </AppText>
          {time && (
            <AppText variant="caption" tone="muted" style={styles.title}>
              {time}
            </AppText>
          )}
        </View>
        {detail && (
          <AppText variant="small" tone="muted" style={strike}>
            {detail}
          </AppText>
        )}
        {struck && (
          <AppText variant="caption" tone="warning">
            {struck}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
};

TimelineRow.propTypes = {
  color: PropTypes.string.isRequired,
  leading: PropTypes.node,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  time: PropTypes.string,
  struck: PropTypes.string,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  bar: { width: 5, borderRadius: radius.sm },
  words: { flex: 1, gap: space.xxs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
});

export default TimelineRow;
