import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, PickerChip } from '../../components/common';
import { spacing, useIsCompactWidth } from '../../theme';

export const FilterBar = ({
  filter,
  charityOptions,
  yearOptions,
  onChange,
  onShare,
}) => {
  const { t } = useTranslation('donations');
  const hasIcons = !useIsCompactWidth();
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <PickerChip
          label={t('filter.charity')}
          icon={hasIcons && 'heart-outline'}
          options={charityOptions}
          value={filter.charityId}
          onChange={charityId => onChange({ charityId })}
        />
        <PickerChip
          label={t('filter.year')}
          icon={hasIcons && 'calendar-blank-outline'}
          options={yearOptions}
          value={filter.year}
          onChange={year => onChange({ year })}
        />
      </View>
      {onShare && (
        <IconButton
          icon="share-variant-outline"
          variant="plain"
          color="textLink"
          label={t('share.title')}
          onPress={onShare}
          style={styles.shareButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  shareButton: { marginRight: -spacing.md },
});
