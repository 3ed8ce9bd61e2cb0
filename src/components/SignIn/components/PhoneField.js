import { getCountryCallingCode } from 'libphonenumber-js';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MaskInput from 'react-native-mask-input';

import CountrySheet from './CountrySheet.js';
import { flagOf } from './flagOf.js';
import { groupAsTyped } from '../../../../rules/phoneNumber.js';
import { colors, layout, space, type } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Icon from '../../shared/Icon.js';
import Touchable from '../../shared/Touchable.js';

/** The mask follows the text, because a fixed one would cut a pasted international number short. */
const maskFor =
  (country) =>
  (text = '') =>
    [...groupAsTyped(text, country).grouped].map((sign) => (/\d/.test(sign) ? /\d/ : sign));

const PhoneField = ({ value, onChange, onSubmit, invalid }) => {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { text, country } = value;
  const callingCode = `+${getCountryCallingCode(country)}`;

  const changeText = (typed) =>
    onChange({ text: typed, country: groupAsTyped(typed, country).country ?? country });
  const changeCountry = (picked) => {
    onChange({ text: text.replace(/^\+\d*\s*/, ''), country: picked });
    setPicking(false);
  };

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('signIn.countryCode', { code: callingCode })}
        onPress={() => setPicking(true)}
        style={styles.country}>
        <AppText variant="heading">
          {flagOf(country)}
          {!text.startsWith('+') && ` ${callingCode}`}
        </AppText>
        <Icon name="menu-down" />
      </Touchable>
      <MaskInput
        aria-label={t('signIn.phoneLabel')}
        aria-invalid={invalid}
        value={text}
        mask={maskFor(country)}
        placeholder=""
        onChangeText={changeText}
        onSubmitEditing={onSubmit}
        inputMode="tel"
        autoComplete="tel"
        style={[styles.input, invalid && styles.invalid]}
      />
      {picking && <CountrySheet onSelect={changeCountry} onClose={() => setPicking(false)} />}
    </View>
  );
};

PhoneField.propTypes = {
  value: PropTypes.shape({ text: PropTypes.string, country: PropTypes.string }).isRequired,
  onChange: PropTypes.func.isRequired,
  onSubmit: PropTypes.func.isRequired,
  invalid: PropTypes.bool,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  country: { ...layout.field, ...layout.row, gap: 0, paddingRight: space.xs },
  input: {
    ...layout.field,
    flexGrow: 1,
    flexBasis: 170,
    minWidth: 0,
    fontSize: type.heading.fontSize,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
});

export default PhoneField;
