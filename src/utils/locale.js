import { getLocales } from 'react-native-localize';

export const getDeviceLocale = () => getLocales()[0].languageTag;

/** Returns a format function. Constructing an Intl formatter is slow, so one is cached per locale. */
export const createFormatter = (IntlFormatter, options) => {
  const formattersByLocale = {};
  return value => {
    const locale = getDeviceLocale();
    formattersByLocale[locale] ??= new IntlFormatter(locale, options);
    return formattersByLocale[locale].format(value);
  };
};
