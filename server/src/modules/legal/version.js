/** The date of the last change to a document in views/. Each card period stores it with the consent. */
export const TERMS_VERSION = '2027-01-09';
