import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import Outcome from './Outcome.js';
import SwitchRow from './SwitchRow.js';
import { biometricSupport, setBiometricsEnabled } from '../../../state/actions/biometrics.js';
import { biometricsEnabledAtom } from '../../../state/atoms/device.js';

/** Where unlock cannot be turned on, the description says why. */
const BiometricsRow = () => {
  const { t } = useTranslation();
  const enabled = useAtomValue(biometricsEnabledAtom);
  const [support, setSupport] = useState(null);
  const [outcome, setOutcome] = useState(null);

  // Asked again on return, since the parent may have left to enrol a finger.
  useEffect(() => {
    const check = () => biometricSupport().then(setSupport);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [outcome]);

  const change = async (value) => {
    setOutcome('busy');
    setOutcome(await setBiometricsEnabled(value));
  };

  return (
    <>
      <SwitchRow
        title={t('settings.biometrics.title')}
        description={t(`settings.biometrics.${support ?? 'available'}`)}
        value={enabled}
        disabled={outcome === 'busy' || (!enabled && support !== 'available')}
        onChange={change}
      />
      <Outcome message={outcome === 'failed' ? t('settings.biometrics.failed') : null} />
    </>
  );
};

export default BiometricsRow;
