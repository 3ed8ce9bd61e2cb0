import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { arrivalOutlook } from '../../../rules/arrivalOutlook.js';
import { formatMinutes } from '../../../rules/time.js';
import { etaAtom, positionAtom } from '../../state/atoms/tracking.js';
import { useNow } from '../../state/clock.js';

/** The arrival at the child's stop in words, counting down; null when there is nothing to say. */
export const useEtaText = (ride) => {
  const { t, i18n } = useTranslation();
  const position = useAtomValue(positionAtom(ride.id));
  const eta = useAtomValue(etaAtom(ride.id));
  const outlook = arrivalOutlook({ ride, position, eta, now: useNow() });
  if (!outlook) return null;

  const { kind, minutes } = outlook;
  const isEstimate = minutes !== undefined;
  const time = minutes ? formatMinutes(minutes, i18n.language) : t('map.underAMinute');
  const words = { time, stop: ride.stop.name };
  const text = t(`map.${kind}`, words);
  const spoken = isEstimate ? t(`map.${kind}Spoken`, words) : text;
  return { text, spoken, isEstimate, unavailable: kind === 'unavailable' };
};
