import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useTimeFormat } from './useTimeFormat.js';
import { SECOND } from '../../../rules/durations.js';
import { summarizeRide } from '../../../rules/rideSummary.js';
import { etaAtom } from '../../state/atoms/tracking.js';
import { useNow } from '../../state/clock.js';

/** Where the child is on this ride, in words; `sentence` is all of it, for a screen reader. */
export const useRideStatus = (ride) => {
  const { t } = useTranslation();
  const { reader, zoneLabel } = useTimeFormat();
  const isPastStop = useAtomValue(etaAtom(ride.id))?.passed;
  const summary = summarizeRide(ride, { ...reader, isPastStop, now: useNow(5 * SECOND) });
  const zoneNote = zoneLabel && t('common.timesIn', { zone: zoneLabel });
  const sentence = [`${summary.headline}.`, summary.detail, ...summary.warnings, zoneNote];
  return { ...summary, zoneNote, sentence: sentence.filter(Boolean).join(' ') };
};
