import { useTranslation } from 'react-i18next';

import { wordAlert } from '../../../../rules/alertWording.js';
import { eventBesideStatus } from '../../../../rules/rideSummary.js';
import { formatClock } from '../../../../rules/time.js';
import { useAnnouncement } from '../../shared/useAnnouncement.js';
import { useRideStatus } from '../../shared/useRideStatus.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** A ride's status with what a card adds to it, and one `sentence` that is announced as it changes. */
export const useRideCard = (child, ride) => {
  const { t } = useTranslation();
  const { reader, day } = useTimeFormat();
  const status = useRideStatus(ride);
  const { decision } = ride;
  const lastEvent = eventBesideStatus(ride);

  const dayName = day(ride.date);
  const name = [t(`common.ride.${ride.direction}`), dayName !== t('common.today') && dayName]
    .filter(Boolean)
    .join(', ');
  const isConfirmed = ride.state === 'scheduled' && decision?.decision === 'confirmed';
  const confirmation =
    isConfirmed && t(decision.syncState === 'pending' ? 'home.confirmPending' : 'home.confirmed');
  const latest =
    lastEvent &&
    t('home.latest', {
      event: wordAlert(lastEvent, reader).title,
      time: formatClock(lastEvent.at, reader),
    });

  const sentence = `${child.firstName}, ${name}: ${status.sentence}`;
  useAnnouncement(sentence);
  return { status, name, sentence, footnote: [confirmation, latest].filter(Boolean).join(' ') };
};
