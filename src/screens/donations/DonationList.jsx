import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  ListGroupRow,
  RecyclingList,
  SectionHeader,
} from '../../components/common';
import { DonationListItem } from '../../components/donations/DonationListItem';
import { spacing } from '../../theme';
import { formatMonth, formatMonthYear } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { buildListRows } from './listRows';

export const DonationList = ({
  donations,
  monthTotals,
  hasYearFilter,
  onOpenDonation,
  ...listProps
}) => {
  const rows = useMemo(
    () => buildListRows(donations ?? [], monthTotals ?? []),
    [donations, monthTotals],
  );

  const renderRow = ({ item: row }) =>
    row.type === 'month' ? (
      <SectionHeader
        isCompact
        title={
          hasYearFilter ? formatMonth(row.month) : formatMonthYear(row.month)
        }
        detail={row.total && formatMoney(row.total.totalCents)}
        style={styles.monthHeader}
      />
    ) : (
      <ListGroupRow isFirst={row.isFirst} isLast={row.isLast}>
        <DonationListItem donation={row.donation} onPress={onOpenDonation} />
      </ListGroupRow>
    );

  return (
    <RecyclingList
      testID="donation-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  monthHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
