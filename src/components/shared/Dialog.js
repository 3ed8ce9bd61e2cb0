import PropTypes from 'prop-types';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import { colors, layout, space } from '../../styles/theme.js';

/** The platform's modal, which keeps focus and screen readers inside. Its content scrolls. */
const Dialog = ({ visible, title, onDismiss, children }) =>
  visible && (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText variant="title" heading={2}>
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );

Dialog.propTypes = {
  visible: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  onDismiss: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: { ...layout.card, ...layout.column, maxWidth: 400, maxHeight: '85%', flexGrow: 0 },
  content: { gap: space.md, padding: space.xl },
});

export default Dialog;
