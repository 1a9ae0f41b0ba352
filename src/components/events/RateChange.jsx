import { useTranslation } from 'react-i18next';
import { formatRate } from '../../utils/numbers';
import { Text } from '../common';

export const describeRateChange = (t, { rateBps, effectiveRateBps }) =>
  t('merchants:events.rateChangeLabel', {
    usualRate: formatRate(rateBps),
    rate: formatRate(effectiveRateBps),
  });

/** "3% → 5%", or "5%" when the usual rate is already at the ceiling. */
export const RateChange = ({ event }) => {
  const { t } = useTranslation('merchants');
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {event.effectiveRateBps > event.rateBps &&
        t('events.rateFrom', { usualRate: formatRate(event.rateBps) })}
      <Text variant="heading" color="textLink">
        {formatRate(event.effectiveRateBps)}
      </Text>
    </Text>
  );
};
