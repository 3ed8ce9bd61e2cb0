import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRideCard } from './useRideCard.js';
import { colors, layout, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import CardButton from '../../shared/CardButton';
import Icon from '../../shared/Icon.js';
import { useOpenRide } from '../../shared/useOpenRide.js';

const OtherRide = ({ child, ride }) => {
  const { t } = useTranslation();
  const openRide = useOpenRide();
  const { name, sentence, status } = useRideCard(child, ride);
  const { headline, warnings, tone } = status;
  return (
    <CardButton sentence={sentence} onPress={() => openRide(ride)} style={styles.row}>
      <View style={layout.fill}>
        <AppText variant="caption" tone="muted">
          {name} · {t(`common.state.${ride.state}`)}
        </AppText>
        <AppText variant="label" tone={tone === 'danger' || tone === 'warning' ? tone : 'text'}>
          {headline}
        </AppText>
        {warnings.map((warning) => (
          <AppText key={warning} variant="small" tone="warning">
            {warning}
          </AppText>
        ))}
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </CardButton>
  );
};

OtherRide.propTypes = { child: PropTypes.object.isRequired, ride: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    padding: space.md,
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

export default OtherRide;
