const RELATIVE_DAY_KEYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns "Yesterday", "Today" or "Tomorrow", or undefined for any other `dayCount`. */
export const getRelativeDayName = (t, dayCount) => {
  const key = RELATIVE_DAY_KEYS[dayCount];
  return key && t(`common:${key}`);
};
