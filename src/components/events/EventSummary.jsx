import { useTranslation } from 'react-i18next';
import { formatRate } from '../../utils/numbers';
import { Text } from '../common';
import { RateRow } from '../merchants/RateRow';
import { RateChange } from './RateChange';

export const EventSummary = ({ event, subtitle, ...rowProps }) => {
  const { t } = useTranslation('merchants');
  return (
    <RateRow
      rate={<RateChange event={event} />}
      rateNote={
        event.isRateCapped &&
        t('events.rateLimit', { rate: formatRate(event.effectiveRateBps) })
      }
      {...rowProps}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {subtitle}
      </Text>
    </RateRow>
  );
};
