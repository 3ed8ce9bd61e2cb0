import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MESSAGE_MAX_LENGTH, textLength } from '../../../../rules/limits.js';
import { colors, sizes, space, type } from '../../../styles/theme.js';
import IconButton from '../../shared/IconButton.js';
import LengthCounter from '../../shared/LengthCounter.js';

const COUNT_FROM = 900;
const MAX_HEIGHT = 132;

/** The field and its Send button. It has no `maxLength`, which would cut pasted text silently. */
const MessageBox = ({ ref, text, onChangeText, onSend, style }) => {
  const { t } = useTranslation();
  const length = textLength(text);
  const isTooLong = length > MESSAGE_MAX_LENGTH;
  const canSend = text.trim() !== '' && !isTooLong;

  return (
    <View style={style}>
      {length >= COUNT_FROM && <LengthCounter length={length} max={MESSAGE_MAX_LENGTH} />}
      <View style={styles.row}>
        <TextInput
          ref={ref}
          multiline
          aria-label={t('dispatch.composer.label')}
          aria-invalid={isTooLong}
          placeholder={t('dispatch.composer.placeholder')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, isTooLong && styles.tooLong]}
        />
        <IconButton
          icon="send"
          label={t('dispatch.composer.send')}
          disabled={!canSend}
          onPress={onSend}
          style={canSend ? styles.ready : styles.idle}
        />
      </View>
    </View>
  );
};

MessageBox.propTypes = {
  ref: PropTypes.object,
  text: PropTypes.string.isRequired,
  onChangeText: PropTypes.func.isRequired,
  onSend: PropTypes.func.isRequired,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...type.body,
    flex: 1,
    minHeight: sizes.target,
    maxHeight: MAX_HEIGHT,
    // Phones grow a multiline field by themselves; a browser has to be asked.
    fieldSizing: 'content',
    paddingHorizontal: space.lg,
    paddingTop: space.sm + space.xxs,
    paddingBottom: space.sm + space.xxs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.target / 2,
    color: colors.text,
  },
  tooLong: { borderColor: colors.danger },
  idle: { backgroundColor: colors.disabled },
  ready: { backgroundColor: colors.gold },
});

export default MessageBox;
