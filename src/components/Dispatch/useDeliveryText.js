import { useTranslation } from 'react-i18next';

import { dateIn, formatClock, formatDay } from '../../../rules/time.js';
import { useTimeFormat } from '../shared/useTimeFormat.js';

/** Gives the function that says how far one of the parent's messages has come. */
export const useDeliveryText = () => {
  const { t } = useTranslation();
  const { reader } = useTimeFormat();

  return ({ delivery, sentAt, readAt }) => {
    if (delivery !== 'read') return t(`dispatch.delivery.${delivery}`);
    const readOn = dateIn(readAt, reader.timezone);
    const sameDay = readOn === dateIn(sentAt, reader.timezone);
    return t(sameDay ? 'dispatch.delivery.read' : 'dispatch.delivery.readLater', {
      day: formatDay(readOn, reader.language),
      time: formatClock(readAt, reader),
    });
  };
};
