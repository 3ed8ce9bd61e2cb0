import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import NoticePoint from './NoticePoint.js';
import { layout, space } from '../../../styles/theme.js';
import EmergencyCallButton from '../../shared/EmergencyCallButton.js';
import { useEmergencyNumber } from '../../shared/useEmergencyNumber.js';

const POINT_ICONS = {
  information: 'information-variant',
  estimates: 'clock-outline',
  alerts: 'bell-outline',
  dispatch: 'message-text-outline',
};

/** The first run has no call button, which a thumb on its way to Continue could hit. */
const FullNotice = ({ withCallButton }) => {
  const { t } = useTranslation();
  const { number, advice } = useEmergencyNumber();
  return (
    <View style={styles.card}>
      {Object.entries(POINT_ICONS).map(([point, icon]) => (
        <NoticePoint
          key={point}
          icon={icon}
          title={t(`notice.points.${point}.title`)}
          body={t(`notice.points.${point}.body`)}
        />
      ))}
      <NoticePoint urgent icon="alarm-light" title={t('notice.emergencyTitle')} body={advice} />
      {withCallButton && number && <EmergencyCallButton number={number} />}
    </View>
  );
};

FullNotice.propTypes = { withCallButton: PropTypes.bool };

const styles = StyleSheet.create({ card: { ...layout.card, gap: space.lg, padding: space.lg } });

export default FullNotice;
