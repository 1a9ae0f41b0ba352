export const BPS_PER_PERCENT = 100;

export function convertBpsToPercent(rateBps) {
  return rateBps / BPS_PER_PERCENT;
}

/** 250 becomes "2.5%". */
export function formatRate(rateBps) {
  return `${convertBpsToPercent(rateBps)}%`;
}
