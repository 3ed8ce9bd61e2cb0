import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { providerAtom } from '../../../state/atoms/session.js';
import EmptyOnceLoaded from '../../shared/EmptyOnceLoaded.js';

const EmptyThread = () => {
  const { t } = useTranslation();
  const provider = useAtomValue(providerAtom);
  return (
    <EmptyOnceLoaded
      icon="message-text-outline"
      title={t('dispatch.thread.emptyTitle')}
      message={t('dispatch.thread.empty', { provider: provider?.name })}
    />
  );
};

export default EmptyThread;
