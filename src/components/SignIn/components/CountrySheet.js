import { getCountries } from 'libphonenumber-js';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import CountryPicker from 'react-native-country-picker-modal';

import CountryRow from './CountryRow.js';
import { colors, layout, sizes, space, type } from '../../../styles/theme.js';
import Screen from '../../shared/Screen.js';

const PICKER_LANGUAGES = { en: 'common', es: 'spa' };
const PICKER_THEME = {
  backgroundColor: colors.ground,
  primaryColorVariant: colors.divider,
  filterPlaceholderTextColor: colors.muted,
  itemHeight: sizes.bar,
};

const CountrySheet = ({ onSelect, onClose }) => {
  const { t, i18n } = useTranslation();
  const renderItem = ({ item }) => (
    <CountryRow code={item.cca2} name={item.name} onSelect={onSelect} />
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('signIn.country')}
      onRequestClose={onClose}>
      <Screen role="group" title={t('signIn.country')} onBack={onClose}>
        <CountryPicker
          // Without withEmoji the picker downloads its list from an outside host.
          withEmoji
          withFilter
          withModal={false}
          withCloseButton={false}
          countryCodes={getCountries()}
          translation={PICKER_LANGUAGES[i18n.language]}
          theme={PICKER_THEME}
          filterProps={{
            'aria-label': t('signIn.searchCountries'),
            placeholder: t('signIn.searchCountries'),
            style: styles.search,
          }}
          flatListProps={{ renderItem, getItemLayout: undefined }}
        />
      </Screen>
    </Modal>
  );
};

CountrySheet.propTypes = {
  onSelect: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  search: {
    ...layout.field,
    flex: 1,
    minWidth: 0,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
});

export default CountrySheet;
