import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, sizes, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Icon from '../../shared/Icon.js';
import Touchable from '../../shared/Touchable.js';

const AdultCheckbox = ({ checked, onChange }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}>
      <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
      <AppText variant="label" style={layout.fill}>
        {t('notice.adult')}
      </AppText>
    </Touchable>
  );
};

AdultCheckbox.propTypes = {
  checked: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.target, paddingHorizontal: space.xs },
});

export default AdultCheckbox;
