import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  IconTile,
  ListGroup,
  ListItem,
  NextPageFooter,
  PromptCard,
  SkeletonList,
} from '../../components/common';
import { spacing, useIsCompactHeight } from '../../theme';
import { formatMoney } from '../../utils/numbers';

/** A list footer cannot grow, so a minimum height centers its content on a tall screen. */
const usePlaceholderStyle = () =>
  useIsCompactHeight() ? undefined : styles.placeholder;

const EarlierYearLink = ({
  total: { year, totalCents, donationCount },
  onSelectYear,
}) => {
  const { t } = useTranslation('donations');
  return (
    <ListGroup style={styles.block}>
      <ListItem
        leading={<IconTile icon="history" />}
        title={t('list.earlierYear', { year })}
        subtitle={t('list.earlierYearTotal', {
          amount: formatMoney(totalCents),
          count: donationCount,
        })}
        hasChevron
        onPress={() => onSelectYear(year)}
      />
    </ListGroup>
  );
};

const ListEnd = ({ summary, year, onSelectYear }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const placeholderStyle = usePlaceholderStyle();
  const merchantsAction = {
    label: t('list.findMerchants'),
    onPress: () => navigation.navigate('Merchants'),
  };
  const earlierTotal = summary.years.find(total => total.year < year);

  if (summary.years.length === 0) {
    return (
      <EmptyState
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={merchantsAction}
        secondaryAction={{
          label: t('list.howItWorks'),
          onPress: () => navigation.navigate('HowItWorks'),
        }}
        style={placeholderStyle}
      />
    );
  }
  return (
    <>
      {summary.months.length === 0 && (
        <PromptCard
          icon="hand-heart"
          title={t('list.emptyYearTitle', { year })}
          message={t('list.emptyMessage')}
          action={merchantsAction}
          style={styles.block}
        />
      )}
      {earlierTotal && (
        <EarlierYearLink total={earlierTotal} onSelectYear={onSelectYear} />
      )}
    </>
  );
};

/** What follows the loaded rows: a loading, error or empty state, or a link to the year before. */
export const DonationsFooter = ({
  listQuery,
  summaryQuery,
  onRetry,
  ...listEndProps
}) => {
  const { t } = useTranslation('donations');
  const placeholderStyle = usePlaceholderStyle();

  if (listQuery.isLoadingError) {
    return (
      <ErrorState
        title={t('list.errorTitle')}
        message={t('list.errorMessage')}
        onRetry={onRetry}
        style={placeholderStyle}
      />
    );
  }
  if (listQuery.isPending) {
    return <SkeletonList rowCount={5} style={styles.block} />;
  }
  if (listQuery.hasNextPage) {
    return <NextPageFooter query={listQuery} style={styles.block} />;
  }
  return (
    summaryQuery.data && (
      <ListEnd summary={summaryQuery.data} {...listEndProps} />
    )
  );
};

const styles = StyleSheet.create({
  block: { marginTop: spacing.lg },
  placeholder: { minHeight: 520 },
});
