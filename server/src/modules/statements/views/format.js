export function formatCount(count) {
  return count.toLocaleString('en-US');
}

/** Nine digits are written as an EIN: 01-2345678. */
export function formatTaxId(taxId) {
  return taxId.replace(/^(\d{2})(\d{7})$/, '$1-$2');
}
