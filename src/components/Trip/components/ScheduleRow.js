import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';

const RING_SIZE = 16;

/** A place on the route, drawn as the map draws a stop. The child's own has their `color`. */
const ScheduleRow = ({ title, detail, time, color }) => {
  const text = color ? { variant: 'label' } : { variant: 'small', tone: 'muted' };
  return (
    <View accessible style={layout.row}>
      <View style={[styles.ring, color && { borderColor: color, borderWidth: space.xs }]} />
      <View style={styles.words}>
        <View style={styles.shrinks}>
          <AppText {...text}>{title}</AppText>
          {detail && (
            <AppText variant="small" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
        <AppText {...text} style={styles.shrinks}>
          {time}
        </AppText>
      </View>
    </View>
  );
};

ScheduleRow.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  time: PropTypes.string.isRequired,
  color: PropTypes.string,
};

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radius.pill,
    borderWidth: space.xxs,
    borderColor: colors.outline,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinks: { flexShrink: 1 },
});

export default ScheduleRow;
