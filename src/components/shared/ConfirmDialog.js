import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Dialog from './Dialog.js';
import { space } from '../../styles/theme.js';

const ConfirmDialog = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
}) => {
  const { t } = useTranslation();
  return (
    <Dialog visible={visible} title={title} onDismiss={onCancel}>
      <AppText tone="muted">{message}</AppText>
      <ButtonRow style={styles.buttons}>
        <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Button kind={destructive ? 'dark' : 'primary'} label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
};

ConfirmDialog.propTypes = {
  visible: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
  destructive: PropTypes.bool,
};

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end', marginTop: space.sm },
});

export default ConfirmDialog;
