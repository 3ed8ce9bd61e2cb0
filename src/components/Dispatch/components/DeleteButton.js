import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../shared/Button.js';
import ConfirmDialog from '../../shared/ConfirmDialog.js';

/** Deletes unsent text, after asking. */
const DeleteButton = ({ onDelete }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const label = t('dispatch.unsent.delete');
  return (
    <>
      <Button kind="secondary" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('dispatch.unsent.deleteTitle')}
        message={t('dispatch.unsent.deleteMessage')}
        confirmLabel={label}
        onConfirm={() => {
          setAsking(false);
          onDelete();
        }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
};

DeleteButton.propTypes = { onDelete: PropTypes.func.isRequired };

export default DeleteButton;
