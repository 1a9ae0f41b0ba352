import { accountScreens } from './account';
import { charityScreens } from './charities';
import { donationScreens } from './donations';
import { homeScreens } from './home';
import { merchantScreens } from './merchants';
import { notificationScreens } from './notifications';

/**
 * A row is `{ name, component, path, options, tabIcon }`. `path` is its deep
 * link, and a row with `tabIcon` is a bottom tab.
 */
const signedInScreens = [
  ...homeScreens,
  ...merchantScreens,
  ...donationScreens,
  ...accountScreens,
  ...charityScreens,
  ...notificationScreens,
];

export const tabScreens = signedInScreens.filter(screen => screen.tabIcon);

export const stackScreens = signedInScreens.filter(screen => !screen.tabIcon);
