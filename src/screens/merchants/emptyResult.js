import { formatDistance } from '../../utils/numbers';
import { RADIUS_OPTIONS_KM } from './useMerchantFilters';

/** Returns the EmptyState props for `filters` that match no merchant. */
export const describeEmptyResult = (
  t,
  { filters, onWiden, onClearFilters, onChangeOrigin },
) => {
  const widerRadiusKm = RADIUS_OPTIONS_KM.find(
    radiusKm => radiusKm > filters.radiusKm,
  );
  const activeNames = ['query', 'category', 'followed'].filter(
    name => filters[name],
  );
  const cause =
    activeNames.length > 1 ? 'combined' : (activeNames[0] ?? 'unfiltered');

  return {
    title: t(widerRadiusKm ? 'empty.title' : 'empty.widestTitle'),
    message: t(`empty.${cause}`, {
      query: filters.query,
      radius: formatDistance(filters.radiusKm),
    }),
    action: widerRadiusKm
      ? {
          label: t('empty.widen', { radius: formatDistance(widerRadiusKm) }),
          onPress: () => onWiden(widerRadiusKm),
        }
      : { label: t('origin.change'), onPress: onChangeOrigin },
    secondaryAction: activeNames.length > 0 && {
      label: t('filters.clear'),
      onPress: onClearFilters,
    },
  };
};
