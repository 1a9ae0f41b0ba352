const MAX_INITIAL_COUNT = 2;

/** Array.from splits by code point, so a surrogate pair stays whole. */
export const getInitials = name =>
  name
    .trim()
    .split(/[\s&+–—-]+/)
    .slice(0, MAX_INITIAL_COUNT)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
