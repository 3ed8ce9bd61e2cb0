import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CardHeader from './CardHeader.js';
import { nextRideAtom } from '../../../state/atoms/rides.js';
import { space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import CardButton from '../../shared/CardButton';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

const NoRides = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moment } = useTimeFormat();
  const next = useAtomValue(nextRideAtom(child.id));
  const detail = next
    ? t('home.nextRide', { when: moment(next.scheduledAt) })
    : t('home.noNextRide');
  return (
    <CardButton
      sentence={`${child.firstName}: ${t('home.noRides')}. ${detail}`}
      accessibilityHint={t('home.calendar')}
      onPress={() => navigation.navigate('Calendar', { childId: child.id, date: next?.date })}
      style={styles.body}>
      <CardHeader child={child} subtitle={child.schoolName} />
      <View>
        <AppText variant="status">{t('home.noRides')}</AppText>
        <AppText tone="muted">{detail}</AppText>
      </View>
    </CardButton>
  );
};

NoRides.propTypes = { child: PropTypes.object.isRequired };

const styles = StyleSheet.create({ body: { gap: space.md, padding: space.lg } });

export default NoRides;
