import { createEvent } from '../../src/modules/events/service.js';
import { createOffer } from '../../src/modules/offers/service.js';

// Merchant index, days from today, title.
const EVENTS = [
  [0, 0, 'Community bake day'],
  [3, 0, 'Wellness day'],
  [6, 1, 'Roaster’s open house'],
  [1, 2, 'Local authors day'],
  [4, 2, 'New menu launch'],
  [2, 5, 'Tune-up day'],
  [24, 7, 'Latte art night'],
  [13, 11, 'Vinyl swap'],
  [0, 16, 'Sourdough day'],
  [5, 23, 'Farmers’ table'],
  [40, 30, 'Neighborhood night'],
  [1, 45, 'Story hour'],
];

// Merchant index, days until it ends, title, description.
const OFFERS = [
  [0, 12, 'Free coffee with any loaf', 'Any size, before noon.'],
  [2, 30, 'Free brake check', 'Bring any bike. No appointment needed.'],
  [4, 20, 'Dessert on the house', 'With two mains, Monday to Thursday.'],
];

export async function createPromotions(dependencies, { merchants, today }) {
  for (const [merchantIndex, days, title] of EVENTS) {
    await createEvent(dependencies, {
      merchantId: merchants[merchantIndex].id,
      date: today.plus({ days }).toISODate(),
      title,
    });
  }
  for (const [merchantIndex, days, title, description] of OFFERS) {
    await createOffer(dependencies, {
      merchantId: merchants[merchantIndex].id,
      endsOn: today.plus({ days }).toISODate(),
      title,
      description,
    });
  }
}
