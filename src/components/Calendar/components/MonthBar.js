import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import IconButton from '../../shared/IconButton.js';
import { useAnnouncement } from '../../shared/useAnnouncement.js';
import { useCalendarFormat } from '../useCalendarFormat.js';

const MonthBar = ({ month, onChange }) => {
  const { t } = useTranslation();
  const name = useCalendarFormat().monthName(month);
  const move = (months) => () => onChange(format(addMonths(parseISO(month), months), 'yyyy-MM'));
  useAnnouncement(name);

  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label={t('calendar.previousMonth')} onPress={move(-1)} />
      <AppText variant="heading" heading={2} style={styles.name}>
        {name}
      </AppText>
      <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={move(1)} />
    </View>
  );
};

MonthBar.propTypes = { month: PropTypes.string.isRequired, onChange: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  name: { flex: 1, textAlign: 'center' },
});

export default MonthBar;
