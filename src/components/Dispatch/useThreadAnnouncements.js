import { useTranslation } from 'react-i18next';

import { useDeliveryText } from './useDeliveryText.js';
import { useAnnouncement } from '../shared/useAnnouncement.js';

/** Tells a screen reader of a reply, and of what became of the parent's newest message. */
export const useThreadAnnouncements = (newest) => {
  const { t } = useTranslation();
  const deliveryText = useDeliveryText();
  const describe = ({ sender, body }) =>
    sender === 'dispatch' ? t('dispatch.thread.reply', { body }) : deliveryText(newest);
  useAnnouncement(newest && describe(newest));
};
