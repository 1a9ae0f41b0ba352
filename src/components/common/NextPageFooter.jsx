import { useTranslation } from 'react-i18next';
import { RetryNotice } from './Notice';
import { SkeletonList } from './Skeleton';

/** The end of a list whose infinite `query` may be loading its next page, or have failed to. */
export const NextPageFooter = ({ query, style }) => {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <SkeletonList rowCount={1} style={style} />;
  }
  return query.isFetchNextPageError ? (
    <RetryNotice
      style={style}
      message={t('nextPageFailed')}
      onRetry={query.fetchNextPage}
    />
  ) : null;
};
