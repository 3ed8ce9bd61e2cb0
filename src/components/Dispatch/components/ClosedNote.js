import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { SECOND } from '../../../../rules/durations.js';
import { nextOpening } from '../../../../rules/officeHours.js';
import { formatDay, instantOf } from '../../../../rules/time.js';
import { providerAtom } from '../../../state/atoms/session.js';
import { useNow } from '../../../state/clock.js';
import Banner from '../../shared/Banner.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** Outside office hours, says when dispatch opens. */
const ClosedNote = () => {
  const { t } = useTranslation();
  const { clock, reader } = useTimeFormat();
  const provider = useAtomValue(providerAtom);
  const now = useNow(5 * SECOND);
  const opening = provider && nextOpening(provider, now);
  if (!opening) return null;

  const when = ['today', 'tomorrow'][opening.daysAway] ?? 'later';
  const message = t(`dispatch.closed.${when}`, {
    day: formatDay(opening.date, reader.language),
    time: clock(instantOf(opening.date, opening.time, provider.timezone)),
  });
  return <Banner tone="info" icon="clock-outline" message={message} />;
};

export default ClosedNote;
