import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  IconButton,
  Text,
  TextLink,
  Touchable,
} from '../../../components/common';
import { createThemedStyles } from '../../../theme';
import { openExternalUrl } from '../../../utils/externalUrl';

const CREDIT_URLS = {
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://www.geonames.org/about.html',
  naturalEarth: 'https://www.naturalearthdata.com/about/terms-of-use/',
};

const CreditsSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <BottomSheet
      isVisible={isVisible}
      label={t('credits.title')}
      onClose={onClose}
    >
      <Text variant="title" role="heading">
        {t('credits.title')}
      </Text>
      <Text color="onSurfaceVariant">{t('credits.description')}</Text>
      {Object.entries(CREDIT_URLS).map(([source, url]) => (
        <View key={source} style={styles.credit}>
          <TextLink
            label={t(`credits.${source}.name`)}
            icon="open-in-new"
            onPress={() => openExternalUrl(url)}
          />
          <Text variant="caption" color="onSurfaceVariant">
            {t(`credits.${source}.detail`)}
          </Text>
        </View>
      ))}
      <Button label={t('common:close')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
};

/** The attribution and the recenter button, above `children`, along the bottom of the map. */
export const MapOverlay = ({ onRecenter, children }) => {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [isCreditsVisible, setIsCreditsVisible] = useState(false);
  return (
    <>
      <View style={styles.overlay}>
        <View style={styles.controls}>
          <Touchable
            style={styles.attributionTarget}
            onPress={() => setIsCreditsVisible(true)}
          >
            <View style={styles.attribution}>
              <Text
                variant="labelSmall"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={1.2}
              >
                {t('attribution')}
              </Text>
            </View>
          </Touchable>
          <View style={styles.recenter}>
            <IconButton
              icon="crosshairs-gps"
              color="primary"
              label={t('recenter')}
              onPress={onRecenter}
            />
          </View>
        </View>
        {children}
      </View>
      <CreditsSheet
        isVisible={isCreditsVisible}
        onClose={() => setIsCreditsVisible(false)}
      />
    </>
  );
};

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  overlay: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  attributionTarget: { flexShrink: 1, justifyContent: 'flex-end' },
  attribution: {
    paddingVertical: spacing.xxxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  recenter: { ...shadows.overlay, borderRadius: radii.pill },
  credit: { alignItems: 'flex-start', gap: spacing.xxxs },
}));
