import { getCodeChallenge } from '../../src/utils/pkce';

test('derives the code challenge of the example in RFC 7636', () => {
  expect(getCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});
