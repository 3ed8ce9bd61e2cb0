import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { refresh } from '../../../state/actions/refresh.js';
import {
  hasDataAtom,
  lastHeardAtom,
  loadStatusAtom,
  offlineAtom,
} from '../../../state/atoms/connection.js';
import AppText from '../../shared/AppText.js';
import Banner from '../../shared/Banner.js';
import Button from '../../shared/Button.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** Says when the cards may be old although the phone is not offline, which has its own banner. */
const FreshnessNote = () => {
  const { t } = useTranslation();
  const { moment } = useTimeFormat();
  const offline = useAtomValue(offlineAtom);
  const hasData = useAtomValue(hasDataAtom);
  const status = useAtomValue(loadStatusAtom);
  const lastHeard = useAtomValue(lastHeardAtom);
  if (offline || !hasData) return null;

  if (status === 'failed') {
    return (
      <Banner tone="warning" icon="cloud-alert-outline" message={t('home.notUpdated')}>
        <Button kind="secondary" label={t('common.retry')} onPress={() => refresh()} />
      </Banner>
    );
  }
  return (
    lastHeard !== null && (
      <AppText variant="small" tone="muted">
        {t('home.updating', { time: moment(lastHeard) })}
      </AppText>
    )
  );
};

export default FreshnessNote;
