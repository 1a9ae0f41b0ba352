import { getEffectiveRateBps } from '../donations/rules.js';

/** `isRateCapped` is true when the ceiling makes the rate less than `rateBps` × `multiplier`. */
export function describeRate({ rateBps, multiplier }) {
  const effectiveRateBps = getEffectiveRateBps({ rateBps, multiplier });
  return {
    effectiveRateBps,
    isRateCapped: effectiveRateBps < rateBps * multiplier,
  };
}
