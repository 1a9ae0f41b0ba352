import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import app from './en/app.json';
import cards from './en/cards.json';
import charities from './en/charities.json';
import claims from './en/claims.json';
import common from './en/common.json';
import donations from './en/donations.json';
import entry from './en/entry.json';
import home from './en/home.json';
import map from './en/map.json';
import merchants from './en/merchants.json';
import notifications from './en/notifications.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {
    en: {
      account,
      app,
      cards,
      charities,
      claims,
      common,
      donations,
      entry,
      home,
      map,
      merchants,
      notifications,
    },
  },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
