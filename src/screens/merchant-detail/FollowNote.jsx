import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote, TextLink } from '../../components/common';
import { usePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { spacing, useHasLargeText } from '../../theme';

/** Returns the i18next context that says why no offer is emailed, or undefined. */
const getEmailContext = (profile, preferences) => {
  if (preferences?.emailOffers === false) {
    return 'offersOff';
  }
  return profile?.isEmailVerified === false ? 'unverified' : undefined;
};

export const FollowNote = ({ isFollowed, disabled, onUnfollow }) => {
  const { t } = useTranslation('merchants');
  const isStacked = useHasLargeText();
  const context = getEmailContext(useProfile().data, usePreferences().data);

  return (
    <View style={!isStacked && styles.row}>
      <Footnote icon="email-outline" style={!isStacked && styles.footnote}>
        {t(isFollowed ? 'detail.followingNote' : 'detail.followNote', {
          context,
        })}
      </Footnote>
      {isFollowed && (
        <TextLink
          label={t('detail.unfollow')}
          disabled={disabled}
          onPress={onUnfollow}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  footnote: { flex: 1 },
});
