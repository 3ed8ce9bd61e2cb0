import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import DeleteButton from './DeleteButton.js';
import { deleteMessage, editMessage, retryMessage } from '../../../state/actions/messages.js';
import AppText from '../../shared/AppText.js';
import Button from '../../shared/Button.js';
import ButtonRow from '../../shared/ButtonRow.js';
import { messageShape } from '../messageShape.js';

/** Why a message has not gone, and the parent's choices. */
const UnsentActions = ({ message: { id, delivery } }) => {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="small" style={styles.reason}>
        {t(`dispatch.unsent.${delivery}`)}
      </AppText>
      <ButtonRow style={styles.buttons}>
        <DeleteButton onDelete={() => deleteMessage(id)} />
        <Button
          kind="secondary"
          label={t('dispatch.unsent.edit')}
          onPress={() => editMessage(id)}
        />

        <Button
          kind="dark"
          label={t(delivery === 'held' ? 'dispatch.unsent.send' : 'dispatch.unsent.retry')}
          onPress={() => retryMessage(id)}
        />
      </ButtonRow>
    </>
  );
};

UnsentActions.propTypes = { message: messageShape.isRequired };

const styles = StyleSheet.create({
  reason: { maxWidth: '86%', textAlign: 'right' },
  buttons: { maxWidth: '100%', justifyContent: 'flex-end' },
});

export default UnsentActions;
