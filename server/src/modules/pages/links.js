export const OPEN_APP_LINK = { label: 'Open Nearkind', url: 'nearkind://' };
