import { StyleSheet, View } from 'react-native';

import { space, tones } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Icon from '../../shared/Icon.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';
import { messageShape } from '../messageShape.js';
import { useDeliveryText } from '../useDeliveryText.js';

const LOOKS = {
  waiting: { icon: 'cloud-off-outline', tone: 'warning' },
  sending: { icon: 'clock-outline', tone: 'neutral' },
  sent: { icon: 'check', tone: 'neutral' },
  read: { icon: 'check-all', tone: 'success' },
  held: { icon: 'pause-circle-outline', tone: 'danger' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** Under each of the parent's messages: when it was written and how far it has come. */
const DeliveryLine = ({ message }) => {
  const { clock } = useTimeFormat();
  const deliveryText = useDeliveryText();
  const { icon, tone } = LOOKS[message.delivery];
  return (
    <View style={styles.line}>
      <AppText variant="caption" tone="muted" style={styles.text}>
        {clock(message.sentAt)} ·{' '}
        <AppText variant="caption" tone={tone} style={tone !== 'neutral' && styles.notable}>
          {deliveryText(message)}
        </AppText>
      </AppText>
      <Icon name={icon} size={16} color={tones[tone].color} />
    </View>
  );
};

DeliveryLine.propTypes = { message: messageShape.isRequired };

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1, textAlign: 'right' },
  notable: { fontWeight: '600' },
});

export default DeliveryLine;
