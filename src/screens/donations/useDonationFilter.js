import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDonationSummary } from '../../hooks/useDonations';

/** In `filter`, an undefined `charityId` or `year` means all of them. */
export const useDonationFilter = () => {
  const { t } = useTranslation('donations');
  const currentYear = new Date().getFullYear();
  const [selection, setSelection] = useState({});
  const filter = { year: currentYear, ...selection };

  // The options come from the default filter, so they remain while another filter loads or fails.
  const { data: summary } = useDonationSummary({ year: currentYear });
  const { charities = [], years = [] } = summary ?? {};
  const charityOptions = [
    { value: undefined, label: t('filter.allCharities') },
    ...charities.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const yearOptions = [
    { value: undefined, label: t('filter.allYears') },
    ...[...new Set([currentYear, ...years.map(({ year }) => year)])]
      .sort((first, second) => second - first)
      .map(year => ({ value: year, label: String(year) })),
  ];

  const selectedCharity = charities.find(({ id }) => id === filter.charityId);

  return {
    filter,
    charityLabel: selectedCharity?.name ?? t('filter.allCharities'),
    soleCharityName:
      charities.length === 1 ? charities[0].name : selectedCharity?.name,
    charityOptions,
    yearOptions,
    changeFilter: changes =>
      setSelection(previous => ({ ...previous, ...changes })),
  };
};
