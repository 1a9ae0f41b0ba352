import { formatDistance, formatRate } from '../../utils/numbers';

/** "Food · 0.4 km", or `text` alone when `distanceKm` is null. */
export const appendDistance = (text, distanceKm) =>
  distanceKm === null ? text : `${text} · ${formatDistance(distanceKm)}`;

/** What a screen reader says for a MerchantSummary. */
export const describeMerchant = (t, merchant) =>
  [
    merchant.name,
    t(`common:category.${merchant.category}`),
    formatDistance(merchant.distanceKm),
    t(
      merchant.isDoubleToday
        ? 'merchants:row.doubleRateLabel'
        : 'merchants:row.rateLabel',
      {
        rate: formatRate(merchant.effectiveRateBps),
        usualRate: formatRate(merchant.rateBps),
      },
    ),
    merchant.isFollowed && t('merchants:row.followedLabel'),
  ]
    .filter(Boolean)
    .join(', ');
