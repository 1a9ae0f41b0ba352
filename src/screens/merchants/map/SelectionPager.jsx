import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text, useAnnouncement } from '../../../components/common';
import { createThemedStyles } from '../../../theme';

/** Shows one card at a time; `merchants` has several when no zoom level separates them. */
export const SelectionPager = ({ merchants, renderCard }) => {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const merchantCount = merchants.length;
  const index = requestedIndex % merchantCount;
  useAnnouncement(t('selected', { name: merchants[index].name }));

  return (
    <>
      {renderCard(merchants[index])}
      {merchantCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            variant="plain"
            label={t('previous')}
            onPress={() => setRequestedIndex(index + merchantCount - 1)}
          />
          <Text variant="captionStrong" align="center" style={styles.position}>
            {t('position', { position: index + 1, merchantCount })}
          </Text>
          <IconButton
            icon="chevron-right"
            variant="plain"
            label={t('next')}
            onPress={() => setRequestedIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  pager: {
    ...shadows.overlay,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  position: { flexShrink: 1 },
}));
