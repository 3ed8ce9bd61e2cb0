import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signInBySms, unlock } from '../../state/actions/biometrics.js';
import { unlockTriesLeftAtom } from '../../state/atoms/device.js';
import AppBadge from '../shared/AppBadge.js';
import Button from '../shared/Button.js';
import EmptyState from '../shared/EmptyState.js';
import FieldError from '../shared/FieldError.js';
import NoticeLink from '../shared/NoticeLink.js';
import Screen from '../shared/Screen.js';

/** Shows nothing about a child. It prompts once by itself, and then only when asked. */
const UnlockScreen = () => {
  const { t } = useTranslation();
  const triesLeft = useAtomValue(unlockTriesLeftAtom);
  const [outcome, setOutcome] = useState('prompting');

  useEffect(() => {
    if (outcome === 'prompting') unlock().then(setOutcome);
  }, [outcome]);

  return (
    <Screen scroll title={t('common.appName')} leading={<AppBadge />}>
      <EmptyState
        icon="lock-outline"
        title={t('signIn.unlock.heading')}
        message={t('signIn.unlock.intro')}
      />
      <FieldError
        message={outcome === 'failed' ? t('signIn.unlock.failed', { count: triesLeft }) : null}
      />
      <Button
        icon="fingerprint"
        label={t('signIn.unlock.unlock')}
        busy={outcome === 'prompting'}
        onPress={() => setOutcome('prompting')}
      />
      <Button kind="secondary" label={t('signIn.unlock.bySms')} onPress={() => signInBySms()} />
      <NoticeLink />
    </Screen>
  );
};

export default UnlockScreen;
