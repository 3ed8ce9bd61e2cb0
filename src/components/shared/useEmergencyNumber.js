import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { deviceTimezoneAtom, providerAtom } from '../../state/atoms/session.js';

/** The provider's emergency number, or null, and the advice to call it. A number is never guessed. */
export const useEmergencyNumber = () => {
  const { t } = useTranslation();
  const provider = useAtomValue(providerAtom);
  const deviceTimezone = useAtomValue(deviceTimezoneAtom);
  const number = provider?.emergencyNumber ?? null;
  if (!number) return { number, advice: t('notice.callLocalNumber') };

  const call = t('notice.callNumber', { number });
  const isAway = provider.timezone !== deviceTimezone;
  return { number, advice: isAway ? `${call} ${t('notice.reachesPhonesPlace')}` : call };
};
