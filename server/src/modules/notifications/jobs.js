import {
  broadcastEvents,
  broadcastMonthlySummary,
  broadcastOffers,
} from './broadcasts.js';
import { sendBroadcastEmail } from './emails.js';

export const tasks = {
  broadcastEvents,
  broadcastMonthlySummary,
  broadcastOffers,
  sendBroadcastEmail,
};

// Each run sends whatever is due and not yet sent, so the first run after downtime catches up.
export const schedules = [
  { task: 'broadcastEvents', match: '*/15 * * * *' },
  { task: 'broadcastOffers', match: '*/15 * * * *' },
  { task: 'broadcastMonthlySummary', match: '0 17-23 * * *' },
];
