import { dateIn } from '../../../rules/time.js';

/** Alerts, newest first, as a section for each of the provider's days on which some came in. */
export const groupByDay = (alerts, timezone) => {
  const days = new Map();
  for (const alert of alerts) {
    const date = dateIn(alert.createdAt, timezone);
    if (!days.has(date)) days.set(date, { key: date, data: [] });
    days.get(date).data.push(alert);
  }
  return [...days.values()];
};
