import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radii, sizes, tones, useTheme } from '../../theme';
import { getInitials } from '../../utils/initials';
import { Text } from './Text';

const CHARITY_TONES = ['accent', 'food', 'retail', 'success', 'health', 'info'];

/** A hash of `name` selects the tone, so a charity has the same one on every screen. */
const getCharityTone = name => {
  const hash = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return CHARITY_TONES[hash % CHARITY_TONES.length];
};

/** The initials show until `imageUrl` has loaded, and remain if it fails. */
export const Avatar = ({
  name,
  imageUrl,
  tone = 'accent',
  size = sizes.avatar,
}) => {
  const { colors } = useTheme();
  const [loadedUrl, setLoadedUrl] = useState();
  const isImageLoaded = Boolean(imageUrl) && loadedUrl === imageUrl;
  const { foreground, background } = tones[tone];
  const backgroundColor = isImageLoaded
    ? colors.gradientSurface
    : colors[background];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      {!isImageLoaded && (
        <Text
          variant={size > sizes.touchTarget ? 'title' : 'captionStrong'}
          color={foreground}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      )}
      {imageUrl ? (
        <Image
          testID="avatar-image"
          source={{ uri: imageUrl }}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

export const CharityAvatar = ({
  name,
  logoUrl,
  tone = getCharityTone(name),
}) => <Avatar name={name} imageUrl={logoUrl} tone={tone} />;

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
