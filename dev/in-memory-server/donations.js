import {
  buildDonation,
  buildDonationSummary,
  buildHistoryEntry,
} from './donationFixtures';
import { buildPage } from './pagination';

export const createState = () => {
  const year = new Date().getFullYear();
  const total = { totalCents: 10177, donationCount: 43 };
  return {
    donations: [buildDonation()],
    donationSummary: buildDonationSummary({
      ...total,
      pendingCents: 589,
      confirmedCents: 746,
      paidOutCents: 8842,
      months: [{ month: `${year}-01`, totalCents: 1335, donationCount: 3 }],
      years: [{ year, ...total }],
      charities: [
        { id: '1', name: 'Alder Bay Food Bank' },
        { id: '2', name: 'Mossy Paws Rescue' },
      ],
    }),
  };
};

export const routes = {
  'GET /donations': ({ state, query }) => {
    const { charityId, year = '' } = query;
    const donations = state.donations
      .filter(donation => !charityId || donation.charityId === charityId)
      .filter(donation => donation.localDate.startsWith(year));
    return [200, buildPage(donations, query)];
  },
  'GET /donations/summary': ({ state }) => [200, state.donationSummary],
  'GET /donations/{id}': ({ state, params }) => {
    const donation = state.donations.find(({ id }) => id === params.id);
    return donation
      ? [
          200,
          {
            cardBrand: 'visa',
            cardLast4: '4242',
            statusHistory: [buildHistoryEntry()],
            ...donation,
          },
        ]
      : [
          404,
          { code: 'not_found', message: `Donation ${params.id} not found` },
        ];
  },
};
