import { formatDate } from '../../lib/dates.js';
import { MAX_ACTIVE_CARDS } from '../cards/rules.js';
import { TERMS_VERSION } from './version.js';

const TITLES_BY_DOCUMENT = {
  terms: 'Terms of Service',
  privacy: 'Privacy Policy',
  'card-terms': 'Card Terms',
};

export default async function registerLegalPages(app) {
  const updateDate = formatDate(TERMS_VERSION, 'MMMM d, y');

  for (const [documentName, title] of Object.entries(TITLES_BY_DOCUMENT)) {
    app.get(
      `/legal/${documentName}`,
      { schema: { hide: true } },
      (request, reply) =>
        reply.sendPage(`legal/views/${documentName}`, {
          title,
          subtitle: `Last updated ${updateDate}`,
          isDocument: true,
          // Links between pages set it, because the app's WebView has no back button on iOS.
          hasBackButton: request.query.hasBackButton === 'true',
          maxActiveCards: MAX_ACTIVE_CARDS,
        }),
    );
  }
}
