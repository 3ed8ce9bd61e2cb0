import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ChipRow from './ChipRow.js';
import IconButton from './IconButton.js';
import OfflineBanner from './OfflineBanner.js';
import PillBar from './PillBar.js';
import { colors, layout, space } from '../../styles/theme.js';

/** Keeps the button under a focused field in sight above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/**
 * The frame of every screen: pill bar, chips and Offline banner over the content. With `scroll` the
 * content is a padded column, which as a `form` makes way for the keyboard; with `floating` it fills
 * the screen, under the bar.
 */
const Screen = ({
  title,
  role = 'main',
  leading,
  onBack,
  action,
  chips,
  scroll,
  scrollRef,
  form,
  floating,
  onHeaderLayout,
  refreshControl,
  children,
}) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const goBack = onBack ?? (() => navigation.goBack());
  const back = <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />;
  const Scroller = form ? KeyboardAwareScrollView : ScrollView;

  return (
    <View role={role} lang={i18n.language} style={styles.screen}>
      <View
        onLayout={onHeaderLayout}
        style={[styles.header, { paddingTop: insets.top + space.sm }]}>
        <PillBar title={title} leading={leading ?? back} action={action} />
        {chips && <ChipRow>{chips}</ChipRow>}
        <OfflineBanner style={styles.banner} />
      </View>
      {scroll ? (
        <Scroller
          ref={scrollRef}
          {...(form && { bottomOffset: KEYBOARD_CLEARANCE })}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          tabIndex={0}
          style={layout.fill}
          contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + space.xl }]}>
          {children}
        </Scroller>
      ) : (
        <View style={floating ? StyleSheet.absoluteFill : layout.fill}>{children}</View>
      )}
    </View>
  );
};

Screen.propTypes = {
  title: PropTypes.string.isRequired,
  role: PropTypes.string,
  leading: PropTypes.node,
  onBack: PropTypes.func,
  action: PillBar.propTypes.action,
  chips: PropTypes.node,
  scroll: PropTypes.bool,
  scrollRef: PropTypes.object,
  form: PropTypes.bool,
  floating: PropTypes.bool,
  onHeaderLayout: PropTypes.func,
  refreshControl: PropTypes.element,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    ...layout.column,
    zIndex: 1,
    gap: space.xs,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  banner: { marginHorizontal: space.lg, marginTop: space.xs },
  column: {
    ...layout.column,
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});

export default Screen;
