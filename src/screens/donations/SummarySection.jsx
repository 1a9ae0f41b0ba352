import { useTranslation } from 'react-i18next';
import { Notice, Skeleton, SkeletonBlock } from '../../components/common';
import { radii } from '../../theme';
import { SummaryCard } from './SummaryCard';

export const SummarySection = ({ query, year }) => {
  const { t } = useTranslation('donations');

  if (query.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={250} radius={radii.card} />
      </Skeleton>
    );
  }
  if (query.isLoadingError) {
    return (
      <Notice
        tone="danger"
        message={t('summary.error')}
        action={{ label: t('common:tryAgain'), onPress: () => query.refetch() }}
      />
    );
  }
  return query.data.years.length > 0 ? (
    <SummaryCard summary={query.data} year={year} />
  ) : null;
};
