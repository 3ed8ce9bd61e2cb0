import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from './ActionRow.js';
import { formatPhone } from '../../../../rules/phoneNumber.js';
import { signOut } from '../../../state/actions/signOut.js';
import { unsentCountAtom } from '../../../state/atoms/outbox.js';
import { parentAtom } from '../../../state/atoms/session.js';
import ConfirmDialog from '../../shared/ConfirmDialog.js';

const SignOutRow = () => {
  const { t } = useTranslation();
  const parent = useAtomValue(parentAtom);
  const unsent = useAtomValue(unsentCountAtom);
  const [isAsking, setIsAsking] = useState(false);

  const warnings = [
    unsent > 0 && t('settings.signOut.unsent', { count: unsent }),
    t('settings.signOut.effect'),
    parent?.textAlerts && t('settings.signOut.texts'),
  ];
  const identity = parent && { name: parent.displayName, phone: formatPhone(parent.phone) };

  return (
    <>
      <ActionRow
        title={t('settings.signOut.title')}
        description={identity && t('settings.signOut.description', identity)}
        icon="logout"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('settings.signOut.question')}
        message={warnings.filter(Boolean).join('\n\n')}
        confirmLabel={unsent > 0 ? t('settings.signOut.anyway') : t('settings.signOut.title')}
        destructive
        onConfirm={() => signOut()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
};

export default SignOutRow;
