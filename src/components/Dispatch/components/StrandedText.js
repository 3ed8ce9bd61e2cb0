import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DeleteButton from './DeleteButton.js';
import { copyText } from '../../../platform/clipboard';
import { showToast } from '../../../platform/toast';
import { deleteMessage, setDraft } from '../../../state/actions/messages.js';
import { draftAtom, unsentMessagesAtom } from '../../../state/atoms/messages.js';
import { layout, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Banner from '../../shared/Banner.js';
import Button from '../../shared/Button.js';
import ButtonRow from '../../shared/ButtonRow.js';

/** What the parent had written, but not got through, when messaging went off. */
const StrandedText = () => {
  const { t } = useTranslation();
  const unsent = useAtomValue(unsentMessagesAtom);
  const draft = useAtomValue(draftAtom);
  const text = [...unsent, draft]
    .map(({ body }) => body.trim())
    .filter(Boolean)
    .join('\n\n');
  if (!text) return null;

  const copy = async () =>
    showToast(t((await copyText(text)) ? 'dispatch.unsent.copied' : 'dispatch.unsent.copyFailed'));
  const discard = () => {
    unsent.forEach(({ id }) => deleteMessage(id));
    setDraft({ body: '', rideId: null });
  };

  return (
    <View style={styles.card}>
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('dispatch.unsent.offTitle')}
        message={t('dispatch.unsent.off')}
      />
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
      <ButtonRow>
        <Button kind="dark" icon="content-copy" label={t('dispatch.unsent.copy')} onPress={copy} />
        <DeleteButton onDelete={discard} />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...layout.card, gap: space.md, padding: space.md },
  text: { paddingHorizontal: space.xs },
});

export default StrandedText;
