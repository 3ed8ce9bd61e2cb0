import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { DATE_LOCALES } from '../../../rules/time.js';

const capitalise = (text) => text[0].toUpperCase() + text.slice(1);

/** Names months (`YYYY-MM`) and days (`YYYY-MM-DD`) in full, as headings. */
export const useCalendarFormat = () => {
  const { t, i18n } = useTranslation();
  const locale = DATE_LOCALES[i18n.language];
  const named = (pattern) => (date) => capitalise(format(parseISO(date), t(pattern), { locale }));
  return {
    locale,
    monthName: named('calendar.monthPattern'),
    dayName: named('calendar.dayPattern'),
  };
};
