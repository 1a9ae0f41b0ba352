/** Returns the path and query of `absoluteUrl`, for opening it on the app's own API origin. */
export const getUrlPath = absoluteUrl => {
  const { pathname, search } = new URL(absoluteUrl);
  return pathname + search;
};

export const hasSameOrigin = (url, otherUrl) =>
  new URL(url).origin === new URL(otherUrl).origin;
