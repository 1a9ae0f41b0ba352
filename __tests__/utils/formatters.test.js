import { getLocales } from 'react-native-localize';
import {
  formatDate,
  formatIsoDate,
  formatMonthYear,
  formatTime,
} from '../../src/utils/dates';
import { getInitials } from '../../src/utils/initials';
import {
  formatDistance,
  formatMoney,
  formatRate,
} from '../../src/utils/numbers';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

const setDeviceLocale = languageTag =>
  getLocales.mockReturnValue([{ languageTag }]);

test.each([
  ['en-US', '$18,260.50'],
  ['en-GB', 'US$18,260.50'],
  ['de-DE', '18.260,50\u00a0$'],
])('formats cents as dollars in %s', (locale, expected) => {
  setDeviceLocale(locale);

  expect(formatMoney(1826050)).toBe(expected);
});

test.each([
  ['en-US', 300, '3%'],
  ['en-US', 125, '1.25%'],
  ['de-DE', 250, '2,5\u00a0%'],
])('formats a rate in %s from %i bps', (locale, rateBps, expected) => {
  setDeviceLocale(locale);

  expect(formatRate(rateBps)).toBe(expected);
});

test.each([
  ['en-US', '0.4\u00a0km'],
  ['de-DE', '0,4\u00a0km'],
])('formats a distance in %s', (locale, expected) => {
  setDeviceLocale(locale);

  expect(formatDistance(0.43)).toBe(expected);
});

test.each([
  ['en-US', 'Jan 1, 2027'],
  ['en-GB', '1 Jan 2027'],
  ['de-DE', '1. Jan. 2027'],
])('keeps the day of a calendar date in %s', (locale, expected) => {
  setDeviceLocale(locale);

  expect(formatDate('2027-01-01')).toBe(expected);
});

test('formats a calendar month', () => {
  setDeviceLocale('en-US');

  expect(formatMonthYear('2027-01')).toBe('January 2027');
});

test('formats an instant in the device time zone', () => {
  setDeviceLocale('en-US');

  expect(formatDate(new Date(2026, 11, 31, 23, 59))).toBe('Dec 31, 2026');
});

test('formats a time in the given time zone', () => {
  setDeviceLocale('en-GB');

  expect(formatTime('2027-01-01T04:30:00Z', 'America/Los_Angeles')).toMatch(
    /^20:30/,
  );
});

test('gives the device date of an instant as YYYY-MM-DD', () => {
  expect(formatIsoDate(new Date(2026, 11, 31, 23, 59))).toBe('2026-12-31');
});

test.each([
  ['Alder Bay Food Bank', 'AB'],
  ['  émile ', 'É'],
  ['Rye & Wren', 'RW'],
  ['𠮷田 Taro', '𠮷T'],
  ['', ''],
])('takes the initials of "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
