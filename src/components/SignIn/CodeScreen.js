import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { describeRefusal } from './describeRefusal.js';
import { SECOND } from '../../../rules/durations.js';
import { CODE_LENGTH } from '../../../rules/limits.js';
import { formatPhone } from '../../../rules/phoneNumber.js';
import { requestCode, verifyCode } from '../../state/actions/signIn.js';
import { codeRequestAtom } from '../../state/atoms/session.js';
import { useNow } from '../../state/clock.js';
import { colors, layout, space, type } from '../../styles/theme.js';
import AppText from '../shared/AppText.js';
import Banner from '../shared/Banner.js';
import Button from '../shared/Button.js';
import FieldError from '../shared/FieldError.js';
import Screen from '../shared/Screen.js';

const CODE_MASK = Array(CODE_LENGTH).fill(/\d/);

const secondsUntil = (instant, now) => Math.max(0, Math.ceil(((instant ?? 0) - now) / SECOND));

const CodeScreen = () => {
  const { t, i18n } = useTranslation();
  const request = useAtomValue(codeRequestAtom);
  const now = useNow(SECOND);
  const [resent, setResent] = useState(false);
  const { control, handleSubmit, setError, clearErrors, formState } = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: { incomplete: (code) => code.length === CODE_LENGTH } },
  });
  if (!request) return null;

  const lockedFor = secondsUntil(request.lockedUntil, now);
  const resendIn = secondsUntil(request.resendAt, now);
  const { error } = fieldState;
  const refusal = lockedFor
    ? { code: 'locked', retryAfter: lockedFor }
    : error && error.type !== 'locked' && { ...error, code: error.type };

  const showRefusal = ({ code, retryAfter }) => setError('code', { type: code, retryAfter });
  const submit = handleSubmit(({ code }) =>
    verifyCode(code).catch((failure) => {
      // A code that never reached the server may still be right, so it stays for another try.
      if (failure.code !== 'network') field.onChange('');
      showRefusal(failure);
    })
  );
  const change = (code) => {
    if (code === field.value) return;
    clearErrors();
    setResent(false);
    field.onChange(code);
    if (code.length === CODE_LENGTH) submit();
  };
  const resend = () => {
    clearErrors();
    requestCode(request.phone).then(() => setResent(true), showRefusal);
  };

  return (
    <Screen scroll form title={t('signIn.codeTitle')}>
      <AppText variant="status" heading={2} style={styles.heading}>
        {t('signIn.codeHeading')}
      </AppText>
      <AppText tone="muted">{t('signIn.codeSent', { phone: formatPhone(request.phone) })}</AppText>
      <AppText aria-hidden variant="label">
        {t('signIn.codeLabel')}
      </AppText>
      <MaskInput
        autoFocus
        aria-label={t('signIn.codeLabel')}
        aria-invalid={!!refusal}
        value={field.value}
        mask={CODE_MASK}
        placeholderFillCharacter="•"
        placeholderTextColor={colors.outline}
        onChangeText={change}
        onSubmitEditing={submit}
        readOnly={lockedFor > 0}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[styles.input, refusal && styles.invalid]}
      />
      <FieldError
        message={refusal ? describeRefusal(refusal, { t, language: i18n.language }) : null}
      />
      {resent && <Banner tone="success" icon="check" message={t('signIn.resent')} />}
      <Button
        label={t('signIn.verify')}
        disabled={lockedFor > 0}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      {!lockedFor && (
        <Button
          kind="text"
          label={resendIn ? t('signIn.resendIn', { seconds: resendIn }) : t('signIn.resend')}
          disabled={resendIn > 0}
          onPress={resend}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { marginTop: space.lg },
  input: {
    ...layout.field,
    paddingVertical: space.md,
    fontSize: type.display.fontSize,
    fontWeight: type.heading.fontWeight,
    letterSpacing: space.sm,
    textAlign: 'center',
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
});

export default CodeScreen;
