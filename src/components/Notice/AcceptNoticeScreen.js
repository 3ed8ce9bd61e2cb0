import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AdultCheckbox from './components/AdultCheckbox.js';
import FullNotice from './components/FullNotice.js';
import { acceptNotice, declineNotice } from '../../state/actions/notice.js';
import { parentAtom } from '../../state/atoms/session.js';
import AppBadge from '../shared/AppBadge.js';
import Banner from '../shared/Banner.js';
import Button from '../shared/Button.js';
import ConfirmDialog from '../shared/ConfirmDialog.js';
import FieldError from '../shared/FieldError.js';
import LanguageSwitch from '../shared/LanguageSwitch.js';
import Screen from '../shared/Screen.js';

/** The gate before any child's data: the notice, and the parent's word that they are an adult. */
const AcceptNoticeScreen = () => {
  const { t } = useTranslation();
  const acceptedBefore = Number.isInteger(useAtomValue(parentAtom)?.noticeVersion);
  const [declining, setDeclining] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { adult: false },
  });
  const { field, fieldState } = useController({
    control,
    name: 'adult',
    rules: { validate: { tickFirst: Boolean } },
  });
  const submit = handleSubmit(() =>
    acceptNotice().catch(({ code }) =>
      setError('adult', { type: code === 'invalid' ? 'outdated' : 'failed' })
    )
  );

  return (
    <Screen scroll title={t('notice.screen.firstTitle')} leading={<AppBadge />}>
      <LanguageSwitch />
      {acceptedBefore && (
        <Banner tone="info" icon="information" message={t('notice.screen.changed')} />
      )}
      <FullNotice />
      <AdultCheckbox checked={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error && t(`notice.screen.${fieldState.error.type}`)} />
      <Button label={t('notice.screen.continue')} busy={formState.isSubmitting} onPress={submit} />
      <Button kind="text" label={t('notice.screen.decline')} onPress={() => setDeclining(true)} />
      <ConfirmDialog
        destructive
        visible={declining}
        title={t('notice.screen.declineTitle')}
        message={t('notice.screen.declineMessage')}
        confirmLabel={t('notice.screen.declineConfirm')}
        onConfirm={() => declineNotice()}
        onCancel={() => setDeclining(false)}
      />
    </Screen>
  );
};

export default AcceptNoticeScreen;
