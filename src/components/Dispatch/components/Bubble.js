import { StyleSheet, View } from 'react-native';

import RideTag from './RideTag.js';
import { colors, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import { messageShape } from '../messageShape.js';

/** A message's text, never parsed for links or markup. It turns gold only once it has arrived. */
const Bubble = ({ message: { sender, status, body, rideId } }) => (
  <View
    style={[styles.bubble, sender === 'parent' ? [styles.mine, styles[status]] : styles.theirs]}>
    {rideId && <RideTag rideId={rideId} style={styles.ride} />}
    <AppText selectable testID="message-body">
      {body.trim()}
    </AppText>
  </View>
);

Bubble.propTypes = { message: messageShape.isRequired };

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: space.xs,
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  theirs: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderBottomLeftRadius: space.xs,
  },
  mine: { borderBottomRightRadius: space.xs },
  sent: { backgroundColor: colors.gold, borderColor: colors.gold },
  sending: { backgroundColor: colors.goldTint, borderColor: colors.gold },
  failed: { backgroundColor: colors.surface, borderColor: colors.danger },
  ride: { backgroundColor: colors.surface },
});

export default Bubble;
