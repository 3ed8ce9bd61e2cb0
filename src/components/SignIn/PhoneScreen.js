import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { isSupportedCountry } from 'libphonenumber-js';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PhoneField from './components/PhoneField.js';
import RouteArt from './components/RouteArt.js';
import { describeRefusal } from './describeRefusal.js';
import { formatPhone, groupAsTyped, toE164 } from '../../../rules/phoneNumber.js';
import { deviceRegion } from '../../platform/locale';
import { requestCode } from '../../state/actions/signIn.js';
import { codeRequestAtom, signedOutReasonAtom } from '../../state/atoms/session.js';
import { space } from '../../styles/theme.js';
import AppBadge from '../shared/AppBadge.js';
import AppText from '../shared/AppText.js';
import Banner from '../shared/Banner.js';
import Button from '../shared/Button.js';
import FieldError from '../shared/FieldError.js';
import LanguageSwitch from '../shared/LanguageSwitch.js';
import NoticeLink from '../shared/NoticeLink.js';
import Screen from '../shared/Screen.js';

const homeCountry = () => (isSupportedCountry(deviceRegion() ?? '') ? deviceRegion() : 'US');

/** The system may close the app while the parent reads the text, so their number comes back. */
const startingValue = (codeRequest) => {
  const text = codeRequest ? formatPhone(codeRequest.phone) : '';
  return { text, country: groupAsTyped(text, homeCountry()).country ?? homeCountry() };
};

const PhoneScreen = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const reason = useAtomValue(signedOutReasonAtom);
  const codeRequest = useAtomValue(codeRequestAtom);
  const { control, handleSubmit, setError, clearErrors, formState } = useForm({
    defaultValues: { phone: startingValue(codeRequest) },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control,
    name: 'phone',
    rules: { validate: { invalid: ({ text, country }) => toE164(text, country) !== null } },
  });
  const { error } = fieldState;

  const submit = handleSubmit(async ({ phone }) => {
    try {
      await requestCode(toE164(phone.text, phone.country));
      navigation.navigate('Code');
    } catch ({ code, retryAfter }) {
      setError('phone', { type: code, retryAfter });
    }
  });
  const change = (phone) => {
    clearErrors();
    field.onChange(phone);
  };

  return (
    <Screen scroll form title={t('common.appName')} leading={<AppBadge />}>
      {reason && (
        <Banner tone="info" icon="information" message={t(`signIn.signedOut.${reason}`)} />
      )}
      <RouteArt />
      <View style={styles.group}>
        <AppText variant="status" heading={2}>
          {t('signIn.heading')}
        </AppText>
        <AppText tone="muted">{t('signIn.intro')}</AppText>
      </View>
      <View style={styles.group}>
        <AppText aria-hidden variant="label">
          {t('signIn.phoneLabel')}
        </AppText>
        <PhoneField value={field.value} onChange={change} onSubmit={submit} invalid={!!error} />
        <FieldError
          message={
            error && describeRefusal({ ...error, code: error.type }, { t, language: i18n.language })
          }
        />
      </View>
      <Button label={t('signIn.sendCode')} busy={formState.isSubmitting} onPress={submit} />
      <View style={styles.footer}>
        <LanguageSwitch />
        <NoticeLink />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  group: { gap: space.sm, marginTop: space.xs },
  footer: { marginTop: 'auto', paddingTop: space.lg, alignItems: 'center', gap: space.sm },
});

export default PhoneScreen;
