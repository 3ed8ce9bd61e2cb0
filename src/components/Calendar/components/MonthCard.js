import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import DayCell from './DayCell.js';
import Legend from './Legend.js';
import MonthBar from './MonthBar.js';
import WeekdayRow from './WeekdayRow.js';
import { colors, layout, sizes, space } from '../../../styles/theme.js';
import { markOf } from '../rideMarks.js';
import { rideShape } from '../rideShape.js';
import { useCalendarFormat } from '../useCalendarFormat.js';

const THEME = { calendarBackground: colors.surface, weekVerticalMargin: 0 };

const markDays = (rides, today, selected) => {
  const days = { [today]: { isToday: true } };
  days[selected] = { ...days[selected], isSelected: true };
  for (const ride of rides) {
    const day = days[ride.date];
    const mark = { id: ride.id, direction: ride.direction, mark: markOf(ride) };
    days[ride.date] = { ...day, rides: [...(day?.rides ?? []), mark] };
  }
  return days;
};

const MonthCard = ({ month, rides, today, selected, onSelect, onMonthChange }) => {
  const { locale } = useCalendarFormat();
  return (
    <View style={styles.card}>
      <MonthBar month={month} onChange={onMonthChange} />
      <Calendar
        // The library reads `current` once, and would announce a change of month in English.
        key={month}
        current={`${month}-01`}
        hideExtraDays
        firstDay={locale.options.weekStartsOn}
        markedDates={markDays(rides, today, selected)}
        onDayPress={({ dateString }) => onSelect(dateString)}
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        theme={THEME}
        style={styles.grid}
      />
      <Legend marks={rides.map(markOf)} />
    </View>
  );
};

MonthCard.propTypes = {
  month: PropTypes.string.isRequired,
  rides: PropTypes.arrayOf(rideShape).isRequired,
  today: PropTypes.string.isRequired,
  selected: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
  onMonthChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  card: {
    ...layout.card,
    ...layout.column,
    // On the narrowest phones the card reaches into the margins, so that days stay thumb-sized.
    minWidth: 7 * sizes.target,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  grid: { paddingLeft: 0, paddingRight: 0 },
});

export default MonthCard;
