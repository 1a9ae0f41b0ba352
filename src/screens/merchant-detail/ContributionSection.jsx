import { useTranslation } from 'react-i18next';
import {
  Card,
  MetricGroup,
  PromptCard,
  Section,
} from '../../components/common';
import { getRelativeDayName } from '../../components/events/relativeDays';
import { formatDate, formatMonthDay } from '../../utils/dates';
import { countDaysUntil } from '../../utils/merchantDates';
import { formatCount, formatMoney } from '../../utils/numbers';

const DAYS_PER_YEAR = 365;

const formatLastVisit = (t, { date, timeZone }) => {
  const dayCount = countDaysUntil({ date, timeZone });
  const formatVisitDate =
    dayCount > -DAYS_PER_YEAR ? formatMonthDay : formatDate;
  return getRelativeDayName(t, dayCount) ?? formatVisitDate(date);
};

export const ContributionSection = ({ contribution, timeZone }) => {
  const { t } = useTranslation('merchants');
  const { totalCents, yearTotalCents, yearPurchaseCount, lastPurchaseDate } =
    contribution;

  if (!lastPurchaseDate) {
    return (
      <Section title={t('detail.raised')}>
        <PromptCard icon="hand-heart" message={t('detail.nothingRaised')} />
      </Section>
    );
  }

  const metrics = [
    { label: t('detail.thisYear'), value: formatMoney(yearTotalCents) },
    {
      label: t('detail.purchases', { count: yearPurchaseCount }),
      value: formatCount(yearPurchaseCount),
    },
    {
      label: t('detail.lastVisit'),
      value: formatLastVisit(t, { date: lastPurchaseDate, timeZone }),
    },
  ];
  return (
    <Section
      title={t('detail.raised')}
      detail={
        totalCents !== yearTotalCents &&
        t('detail.raisedInAll', { amount: formatMoney(totalCents) })
      }
    >
      <Card isPadded={false}>
        <MetricGroup metrics={metrics} />
      </Card>
    </Section>
  );
};
