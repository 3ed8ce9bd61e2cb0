import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, layout } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Badge from '../../shared/Badge.js';

const PORTRAIT_SIZE = 52;

/** The photo lies over the initial, which therefore shows while it loads, or if it never does. */
const CrewMember = ({ person: { firstName, photoUrl }, job }) => {
  const { t } = useTranslation();
  const [initial] = firstName;
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View style={styles.member}>
      <View>
        <Badge
          letter={initial.toUpperCase()}
          size={PORTRAIT_SIZE}
          color={colors.goldTint}
          iconColor={colors.warning}
        />
        {photoUrl && photoUrl !== failedUrl && (
          <Image
            source={photoUrl}
            accessibilityLabel={t('trip.photo', { name: firstName })}
            // Kept off the disk, so that signing out leaves no face behind.
            cachePolicy="memory"
            onError={() => setFailedUrl(photoUrl)}
            style={styles.photo}
          />
        )}
      </View>
      <View accessible style={styles.words}>
        <AppText variant="label">{firstName}</AppText>
        <AppText variant="small" tone="muted">
          {job}
        </AppText>
      </View>
    </View>
  );
};

CrewMember.propTypes = {
  person: PropTypes.shape({ firstName: PropTypes.string, photoUrl: PropTypes.string }).isRequired,
  job: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
  member: { ...layout.row, flexGrow: 1, maxWidth: '100%' },
  words: { flexShrink: 1 },
  photo: {
    position: 'absolute',
    width: PORTRAIT_SIZE,
    height: PORTRAIT_SIZE,
    borderRadius: PORTRAIT_SIZE / 2,
  },
});

export default CrewMember;
