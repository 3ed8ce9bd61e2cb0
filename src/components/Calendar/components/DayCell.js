import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MarkIcon from './MarkIcon.js';
import { colors, radius, sizes, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Touchable from '../../shared/Touchable.js';
import { useCalendarFormat } from '../useCalendarFormat.js';

/** A day of the month, with a mark for each of its rides. */
const DayCell = ({ date, marking: { rides = [], isToday, isSelected = false } = {}, onPress }) => {
  const { t } = useTranslation();
  const { dayName } = useCalendarFormat();
  const label = [
    dayName(date.dateString),
    isToday && t('common.today'),
    ...rides.map(
      ({ direction, mark }) => `${t(`common.ride.${direction}`)}: ${t(`calendar.mark.${mark}`)}`
    ),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join('. ')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(date)}
      style={[styles.cell, isSelected && styles.selected]}>
      <View style={[styles.number, isToday && styles.today]}>
        <AppText
          variant="label"
          tone={isToday ? 'inverse' : 'text'}
          style={!rides.length && styles.free}>
          {date.day}
        </AppText>
      </View>
      <View style={styles.marks}>
        {rides.map(({ id, mark }) => (
          <MarkIcon key={id} mark={mark} size={12} />
        ))}
      </View>
    </Touchable>
  );
};

DayCell.propTypes = {
  date: PropTypes.shape({ dateString: PropTypes.string, day: PropTypes.number }).isRequired,
  marking: PropTypes.shape({
    rides: PropTypes.array,
    isToday: PropTypes.bool,
    isSelected: PropTypes.bool,
  }),
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: sizes.target,
    alignItems: 'center',
    paddingVertical: space.xxs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.goldTint, borderColor: colors.text },
  number: { minWidth: 24, alignItems: 'center', padding: space.xxs, borderRadius: radius.pill },
  today: { backgroundColor: colors.text },
  free: { fontWeight: '400' },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: 14,
    columnGap: 1,
  },
});

export default DayCell;
