import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import MonthCard from './MonthCard.js';
import RideCard from './RideCard.js';
import { loadMonth } from '../../../state/actions/rides.js';
import { monthRidesAtom, monthStatusAtom, todayAtom } from '../../../state/atoms/rides.js';
import AppText from '../../shared/AppText.js';
import FailedState from '../../shared/FailedState.js';
import LoadingState from '../../shared/LoadingState.js';
import { useCalendarFormat } from '../useCalendarFormat.js';

/** A month and, under it, the rides of the chosen day. */
const ChildCalendar = ({ child, initialDate, onSkip }) => {
  const { t } = useTranslation();
  const { dayName } = useCalendarFormat();
  const today = useAtomValue(todayAtom);
  const [month, setMonth] = useState((initialDate ?? today).slice(0, 7));
  const [chosen, setChosen] = useState(initialDate);
  const status = useAtomValue(monthStatusAtom(month));
  const rides = useAtomValue(monthRidesAtom(month)).filter(({ childId }) => childId === child.id);

  useEffect(() => {
    loadMonth(month);
  }, [month]);

  const date = [chosen, today, rides[0]?.date, `${month}-01`].find((day) => day?.startsWith(month));
  const dayRides = rides.filter((ride) => ride.date === date);
  // The cache may hold only part of a month, so it vouches only for the days among its rides.
  const isUnknown = status !== 'loaded' && !(rides[0]?.date <= date && date <= rides.at(-1).date);

  return (
    <>
      <MonthCard
        month={month}
        rides={rides}
        today={today}
        selected={date}
        onSelect={setChosen}
        onMonthChange={setMonth}
      />
      <AppText variant="heading" heading={2}>
        {dayName(date)}
      </AppText>
      {dayRides.map((ride) => (
        <RideCard key={ride.id} ride={ride} child={child} onSkip={() => onSkip(ride.id)} />
      ))}
      {dayRides.length === 0 && !isUnknown && (
        <AppText tone="muted">{t('calendar.noRidesOnDay', { child: child.firstName })}</AppText>
      )}
      {isUnknown && status === 'loading' && <LoadingState />}
      {isUnknown && status === 'failed' && (
        <FailedState message={t('calendar.monthFailed')} onRetry={() => loadMonth(month)} />
      )}
    </>
  );
};

ChildCalendar.propTypes = {
  child: PropTypes.shape({ id: PropTypes.string, firstName: PropTypes.string }).isRequired,
  initialDate: PropTypes.string,
  onSkip: PropTypes.func.isRequired,
};

export default ChildCalendar;
