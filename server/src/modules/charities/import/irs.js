import { titleCase } from 'title-case';
import { InvalidFileError } from '../../../lib/uploads.js';

// The IRS writes names in upper case. These words keep it: initials, known acronyms, and the
// state codes that are not also words or common abbreviations.
const UPPER_CASE_WORDS = new RegExp(
  `\\b(${[
    'a|v|pta|pto|ptsa|ptso|ymca|ywca|naacp|spca|vfw|usa|llc|fbo|uw|ii|iii|iv',
    'ak|az|ca|ct|dc|fl|ga|ia|il|ks|ky|md|mn|nc|nd|nh|nj|nm|nv|ny|nyc|ri|sc|sd|tn|tx|ut|va|vt|wa|wi|wv|wy',
  ].join('|')})\\b`,
  'gi',
);

/** The columns that identify the IRS Exempt Organizations Business Master File. */
export const IRS_COLUMNS = {
  subsection: ['SUBSECTION'],
  deductibility: ['DEDUCTIBILITY'],
  exemptionStatus: ['STATUS'],
};

/** Refuses a file with only some of the columns, whose ineligible rows cannot be told apart. */
export function isIrsFile(headers) {
  if (!headers.subsection && !headers.deductibility) {
    return false;
  }
  if (!Object.keys(IRS_COLUMNS).every(field => headers[field])) {
    throw new InvalidFileError(
      `An IRS file needs all of the columns ${Object.values(IRS_COLUMNS).join(', ')}`,
    );
  }
  return true;
}

/**
 * A 501(c)(3) organization with deductible contributions and an unconditional
 * exemption. The codes compare as numbers, because spreadsheets save 03 as 3.
 */
export function isEligibleOrganization(values) {
  return (
    Number(values.subsection) === 3 &&
    Number(values.deductibility) === 1 &&
    Number(values.exemptionStatus) === 1
  );
}

export function convertToTitleCase(text) {
  return (
    text &&
    titleCase(text.toLowerCase())
      .replace(UPPER_CASE_WORDS, word => word.toUpperCase())
      .replace(/(?<=\bMc|\bO')[a-z]/g, letter => letter.toUpperCase())
  );
}
