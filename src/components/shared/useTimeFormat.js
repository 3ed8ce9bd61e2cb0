import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dateIn, daysBetween, formatClock, formatDay, formatMinutes } from '../../../rules/time.js';
import { todayAtom } from '../../state/atoms/rides.js';
import { deviceTimezoneAtom, readerAtom } from '../../state/atoms/session.js';
import { serverNow } from '../../state/clock.js';

const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const cityOf = (timezone) => timezone.split('/').at(-1).replaceAll('_', ' ');

/** Times on the provider's clocks, labelled with the zone when the phone's clock differs. */
export const useTimeFormat = () => {
  const { t } = useTranslation();
  const reader = useAtomValue(readerAtom);
  const deviceTimezone = useAtomValue(deviceTimezoneAtom);
  const today = useAtomValue(todayAtom);

  return useMemo(() => {
    const { language, timezone } = reader;
    const phone = { language, timezone: deviceTimezone };
    const zoneAt = (instant) =>
      formatClock(instant, reader) === formatClock(instant, phone)
        ? null
        : t('common.zone', { city: cityOf(timezone) });

    const clock = (instant) => {
      const [time, zone] = [formatClock(instant, reader), zoneAt(instant)];
      return zone ? `${time} (${zone})` : time;
    };
    const day = (date) => {
      const key = NEAR_DAYS[daysBetween(today, date)];
      return key ? t(key) : formatDay(date, language);
    };
    const moment = (instant) => {
      const date = dateIn(instant, timezone);
      return date === today ? clock(instant) : `${day(date)}, ${clock(instant)}`;
    };
    const minutes = (total) => formatMinutes(total, language);

    return { clock, day, moment, minutes, reader, zoneLabel: zoneAt(serverNow()) };
  }, [deviceTimezone, reader, t, today]);
};
