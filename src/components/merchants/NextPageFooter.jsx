import { useTranslation } from 'react-i18next';
import { Notice, SkeletonList } from '../common';

/** The end of a list whose infinite `query` may be loading its next page, or have failed to. */
export const NextPageFooter = ({ query }) => {
  const { t } = useTranslation('merchants');
  if (query.isFetchingNextPage) {
    return <SkeletonList rowCount={1} />;
  }
  return query.isFetchNextPageError ? (
    <Notice
      message={t('results.pageFailed')}
      action={{
        label: t('common:tryAgain'),
        onPress: () => query.fetchNextPage(),
      }}
    />
  ) : null;
};
