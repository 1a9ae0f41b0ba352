import { getNumberFormatSettings } from 'react-native-localize';
import { parseAmount } from '../../src/utils/parseAmount';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

test.each([
  ['75', ',', 7500],
  ['110.7', ',', 11070],
  ['19.99', ',', 1999],
  ['.5', ',', 50],
  ['12.', ',', 1200],
  [' $1,000.00 ', ',', 100000],
  ['US$4.35', ',', 435],
  ['1,000', ',', 100000],
  ['12,50', '.', 1250],
  ['12.50', '.', 1250],
  ['1.000', '.', 100000],
  ['1.234,56\u00a0$', '.', 123456],
  ['1\u202f234,56', '\u202f', 123456],
])(
  'parses %j with grouping separator %j as %i cents',
  (text, groupingSeparator, expectedCents) => {
    getNumberFormatSettings.mockReturnValue({ groupingSeparator });

    expect(parseAmount(text)).toBe(expectedCents);
  },
);

test.each([
  '',
  '.',
  '$',
  'abc',
  '-5',
  '1e3',
  '1.000',
  '1,00,000',
  '1.2.3',
  '12 50',
])('refuses %j in en-US', text => {
  getNumberFormatSettings.mockReturnValue({ groupingSeparator: ',' });

  expect(parseAmount(text)).toBeUndefined();
});
