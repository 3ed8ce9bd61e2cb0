import { useTranslation } from 'react-i18next';

import ActionRow from './ActionRow.js';
import Outcome from './Outcome.js';
import { useAttempt } from './useAttempt.js';
import { exportAccount } from '../../../state/actions/settings.js';

const ExportRow = () => {
  const { t } = useTranslation();
  const [startExport, outcome] = useAttempt(exportAccount);
  return (
    <>
      <ActionRow
        title={t('settings.export.title')}
        description={t('settings.export.description')}
        icon="tray-arrow-down"
        busy={outcome === 'busy'}
        onPress={startExport}
      />
      <Outcome message={outcome === 'failed' ? t('settings.export.failed') : null} />
    </>
  );
};

export default ExportRow;
