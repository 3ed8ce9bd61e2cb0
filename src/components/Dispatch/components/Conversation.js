import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Composer from './Composer.js';
import EmptyThread from './EmptyThread.js';
import MessageRow from './MessageRow.js';
import OlderMessages from './OlderMessages.js';
import OverdueNote from './OverdueNote.js';
import { loadOlderMessages, watchThread } from '../../../state/actions/messages.js';
import { olderMessagesAtom, threadAtom } from '../../../state/atoms/messages.js';
import { layout, radius, shadows, sizes, space } from '../../../styles/theme.js';
import Icon from '../../shared/Icon.js';
import { useThreadAnnouncements } from '../useThreadAnnouncements.js';

const PARENT = { _id: 'parent' };

const toChatMessage = (message) => ({ _id: message.id, user: { _id: message.sender }, message });

// Day headings come with the row, because the library's follow the phone's time zone.
const renderMessage = ({ currentMessage, previousMessage, nextMessage }) => (
  <MessageRow
    message={currentMessage.message}
    earlier={previousMessage.message}
    later={nextMessage.message}
  />
);

/** The thread and its composer, kept above the keyboard. */
const Conversation = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const thread = useAtomValue(threadAtom);
  const older = useAtomValue(olderMessagesAtom);
  const list = useRef(null);
  const messages = useMemo(() => thread.map(toChatMessage), [thread]);

  useFocusEffect(watchThread);
  useThreadAnnouncements(thread[0]);

  const showNewest = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <GiftedChat
      messages={messages}
      user={PARENT}
      colorScheme="light"
      messagesContainerRef={list}
      messagesContainerStyle={styles.thread}
      isDayAnimationEnabled={false}
      renderMessage={renderMessage}
      renderFooter={() => <OverdueNote />}
      renderChatEmpty={() => <EmptyThread />}
      renderLoadEarlier={() => <OlderMessages status={older} />}
      renderInputToolbar={() => <Composer bottomInset={insets.bottom} onSent={showNewest} />}
      loadEarlierMessagesProps={{
        isAvailable: older !== 'none' && thread.length > 0,
        isInfiniteScrollEnabled: older === 'more',
        onPress: loadOlderMessages,
      }}
      isScrollToBottomEnabled
      scrollToBottomStyle={styles.jump}
      scrollToBottomContentStyle={styles.jumpFace}
      scrollToBottomComponent={() => (
        <View role="img" aria-label={t('dispatch.thread.newest')}>
          <Icon name="chevron-down" />
        </View>
      )}
      listProps={{
        inverted: thread.length > 0,
        'aria-label': t('dispatch.thread.label'),
        role: 'group',
        tabIndex: 0,
        contentContainerStyle: styles.rows,
        onEndReachedThreshold: 2,
        windowSize: 9,
        // Android cannot select text in a list that clips its rows.
        removeClippedSubviews: false,
      }}
      // The keyboard covers the home bar, so the composer's inset slides under it.
      keyboardAvoidingViewProps={{
        behavior: 'padding',
        automaticOffset: true,
        keyboardVerticalOffset: -insets.bottom,
      }}
    />
  );
};

const styles = StyleSheet.create({
  thread: { minHeight: sizes.target },
  rows: { ...layout.column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  jump: { bottom: space.md, right: space.lg },
  jumpFace: {
    ...shadows.raised,
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
  },
});

export default Conversation;
