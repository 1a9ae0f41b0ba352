// React Native's URL class throws on some addresses that a WebView reports, such as about:blank#blocked.
const getOrigin = url => url.match(/^https?:\/\/[^/?#]+/)?.[0];

export const hasSameOrigin = (url, otherUrl) =>
  getOrigin(url) === getOrigin(otherUrl);
