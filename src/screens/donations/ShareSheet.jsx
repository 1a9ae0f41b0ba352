import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Button,
  Footnote,
  GradientCard,
  Notice,
  OfflineFootnote,
  Text,
} from '../../components/common';
import {
  useExportDonations,
  useShareText,
} from '../../hooks/useDonationSharing';
import { useIsOffline } from '../../hooks/useOffline';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/numbers';

const ShareOptions = ({ filter, charityName, totalCents }) => {
  const { t } = useTranslation('donations');
  const isOffline = useIsOffline();
  const shareMutation = useShareText();
  const exportMutation = useExportDonations();
  const latestMutation =
    shareMutation.submittedAt > exportMutation.submittedAt
      ? shareMutation
      : exportMutation;
  const message = t(
    filter.year ? 'share.yearMessage' : 'share.allYearsMessage',
    {
      amount: formatMoney(totalCents),
      charity: charityName ?? t('share.anyCharity'),
      year: filter.year,
    },
  );

  return (
    <>
      <Text role="heading" variant="title">
        {t('share.title')}
      </Text>
      <GradientCard gradient="chart">
        <Text variant="heading" color="onGradient">
          {message}
        </Text>
      </GradientCard>
      {latestMutation.isError && (
        <Notice tone="danger" message={t('share.error')} />
      )}
      <View style={styles.actions}>
        <Button
          icon="share-variant"
          label={t('share.shareTotal')}
          onPress={() => shareMutation.mutate(message)}
        />
        <Button
          variant="secondary"
          icon="file-delimited-outline"
          label={t('share.exportCsv')}
          disabled={isOffline}
          isLoading={exportMutation.isPending}
          onPress={() => exportMutation.mutate(filter)}
        />
      </View>
      {isOffline ? (
        <OfflineFootnote message={t('share.exportOffline')} />
      ) : (
        <Footnote>{t('share.exportNote')}</Footnote>
      )}
    </>
  );
};

/** Stays open under the system's share sheet, which iOS would dismiss together with this modal. */
export const ShareSheet = ({ isVisible, onClose, ...optionProps }) => {
  const { t } = useTranslation('donations');
  return (
    <BottomSheet
      isVisible={isVisible}
      label={t('share.title')}
      onClose={onClose}
    >
      <ShareOptions {...optionProps} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
