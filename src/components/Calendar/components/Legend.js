import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MarkIcon from './MarkIcon.js';
import { space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import { MARKS } from '../rideMarks.js';

/** Explains the marks that this month uses. Screen readers hear them on the days themselves. */
const Legend = ({ marks }) => {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.keys(MARKS)
        .filter((mark) => marks.includes(mark))
        .map((mark) => (
          <View key={mark} style={styles.entry}>
            <MarkIcon mark={mark} />
            <AppText variant="caption" tone="muted">
              {t(`calendar.mark.${mark}`)}
            </AppText>
          </View>
        ))}
    </View>
  );
};

Legend.propTypes = { marks: PropTypes.arrayOf(PropTypes.string).isRequired };

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

export default Legend;
