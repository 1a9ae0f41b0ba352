/** Runs in the page. Lengthens every name in the JSON that the app parses. */
export function lengthenNames() {
  const nameFields = [
    'name',
    'displayName',
    'merchantName',
    'charityName',
    'title',
  ];
  const suffix = ' of the Greater Northwestern Lakeshore Neighborhoods';
  const parseJson = JSON.parse;
  const appendSuffix = (key, value) =>
    nameFields.includes(key) &&
    typeof value === 'string' &&
    !value.endsWith(suffix)
      ? value + suffix
      : value;
  JSON.parse = (text, reviver = appendSuffix) => parseJson(text, reviver);
}

/**
 * Runs in the page. Multiplies font sizes and line heights as a phone's text
 * size setting does, which react-native-web does not implement.
 */
export function scaleText(fontScale) {
  const scaledElements = new WeakSet();
  const scaleNewElements = () => {
    const measurements = [
      ...document.querySelectorAll('[dir=auto], [dir=auto] span'),
    ]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
      scaledElements.add(element);
      if (fontFamily.includes('Inter-')) {
        element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
      }
    }
  };
  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true,
  });
}
