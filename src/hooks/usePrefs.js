export { usePreferences as usePrefs, useSetPreference } from './usePreferences';
