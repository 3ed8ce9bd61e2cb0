import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import AttachedRide from './AttachedRide.js';
import ClosedNote from './ClosedNote.js';
import DispatchEmergencyNotice from './DispatchEmergencyNotice.js';
import MessageBox from './MessageBox.js';
import QuickPhrases from './QuickPhrases.js';
import { sendMessage, setDraft } from '../../../state/actions/messages.js';
import { draftAtom } from '../../../state/atoms/messages.js';
import { colors, layout, space } from '../../../styles/theme.js';
import { useSoundsUrgent } from '../useSoundsUrgent.js';

/** With large text, this is all that the notes may take from the thread. */
const NOTES_SHARE = 0.28;

/** The message box, and above it what to know before writing. That part scrolls if it must. */
const Composer = ({ bottomInset, onSent }) => {
  const draft = useAtomValue(draftAtom);
  const isUrgent = useSoundsUrgent();
  const { height } = useWindowDimensions();
  const input = useRef(null);

  const pickPhrase = (body) => {
    setDraft({ body });
    input.current.focus();
  };
  const send = () => {
    sendMessage(draft);
    onSent();
  };

  return (
    <View style={[styles.composer, { paddingBottom: bottomInset + space.sm }]}>
      <ScrollView
        // Starting afresh brings the urgent card into view, however far this was scrolled.
        key={isUrgent}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={[styles.notes, !isUrgent && { maxHeight: NOTES_SHARE * height }]}
        contentContainerStyle={styles.column}>
        <Animated.View entering={isUrgent ? FadeInDown : undefined}>
          <DispatchEmergencyNotice urgent={isUrgent} style={!isUrgent && styles.quiet} />
        </Animated.View>
        <ClosedNote />
        {draft.rideId && <AttachedRide rideId={draft.rideId} />}
        {!draft.body && !isUrgent && <QuickPhrases onPick={pickPhrase} />}
      </ScrollView>
      <MessageBox
        ref={input}
        text={draft.body}
        onChangeText={(body) => setDraft({ body })}
        onSend={send}
        style={styles.column}
      />
    </View>
  );
};

Composer.propTypes = {
  bottomInset: PropTypes.number.isRequired,
  onSent: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  composer: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  quiet: { borderWidth: 0, paddingHorizontal: space.xs, paddingVertical: 0 },
  notes: { flexGrow: 0 },
  column: { ...layout.column, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});

export default Composer;
