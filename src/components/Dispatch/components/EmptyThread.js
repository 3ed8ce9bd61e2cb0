import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { providerAtom } from '../../../state/atoms/session.js';
import EmptyState from '../../shared/EmptyState.js';
import WhenLoaded from '../../shared/WhenLoaded.js';

const EmptyThread = () => {
  const { t } = useTranslation();
  const provider = useAtomValue(providerAtom);
  return (
    <WhenLoaded>
      <EmptyState
        icon="message-text-outline"
        title={t('dispatch.thread.emptyTitle')}
        message={t('dispatch.thread.empty', { provider: provider?.name })}
      />
    </WhenLoaded>
  );
};

export default EmptyThread;
