import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Dialog from './Dialog.js';
import FieldError from './FieldError.js';
import { formatPhone } from '../../../rules/phoneNumber.js';
import { copyText } from '../../platform/clipboard';

/** Stands in for the dialer on a device that has none. */
const NumberDialog = ({ title, number, onClose }) => {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(null);
  return (
    <Dialog visible title={title} onDismiss={onClose}>
      <AppText tone="muted">{t('common.noDialer')}</AppText>
      <AppText variant="status" selectable>
        {formatPhone(number)}
      </AppText>
      <FieldError message={copied === false ? t('common.notCopied') : null} />
      <ButtonRow>
        <Button
          icon={copied ? 'check' : 'content-copy'}
          label={t(copied ? 'common.copied' : 'common.copyNumber')}
          onPress={async () => setCopied(await copyText(number))}
        />
        <Button kind="secondary" label={t('common.close')} onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
};

NumberDialog.propTypes = {
  title: PropTypes.string.isRequired,
  number: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default NumberDialog;
