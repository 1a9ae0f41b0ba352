import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  IconButton,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components/common';
import { spacing, useHasLargeText } from '../../theme';

const AVATAR_SIZE = 64;

export const ProfileHeader = ({ profile, isLoading, onEdit }) => {
  const { t } = useTranslation('account');
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={styles.row}>
        <Text
          role="heading"
          variant="headline"
          color="onGradient"
          style={styles.title}
        >
          {t('title')}
        </Text>
        <IconButton
          icon="pencil-outline"
          variant="onGradient"
          label={t('editProfile.title')}
          onPress={onEdit}
        />
      </View>
      {isLoading && (
        <Skeleton style={styles.row}>
          <SkeletonBlock
            isOnGradient
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
          />
          <SkeletonBlock isOnGradient width="45%" height={20} />
        </Skeleton>
      )}
      {profile && (
        <View style={styles.row}>
          {!hasLargeText && (
            <Avatar
              name={profile.displayName}
              tone="onGradient"
              size={AVATAR_SIZE}
            />
          )}
          <View accessible style={styles.details}>
            <Text variant="title" color="onGradient" numberOfLines={2}>
              {profile.displayName}
            </Text>
            <Text variant="caption" color="onGradient" numberOfLines={2}>
              {profile.email}
            </Text>
            {profile.postalCode ? (
              <Text variant="caption" color="onGradient">
                {[profile.postalCode, profile.city].filter(Boolean).join(' · ')}
              </Text>
            ) : null}
          </View>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The margin keeps long text off the gradient's light corner, where its contrast is below 4.5:1.
  details: { flex: 1, marginRight: '18%' },
});
