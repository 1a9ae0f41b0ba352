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
  window.previewFontScale = fontScale;
  // react-native-web drops maxFontSizeMultiplier, so the app's main limits are repeated here.
  const maxScalesByFontSize = { '44px': 1.3, '28px': 1.5 };
  const maxScalesBySelector = {
    '[role=tab]': 1.3,
    '[role=radiogroup] > [role=radio]': 1.5,
  };
  const screenTitle = { fontSize: '17px', maxScale: 1.5 };
  const scaledElements = new WeakSet();

  const findMaxScale = (element, fontSize) => {
    if (element.matches('h1') && fontSize === screenTitle.fontSize) {
      return screenTitle.maxScale;
    }
    const selector = Object.keys(maxScalesBySelector).find(key =>
      element.closest(key),
    );
    return maxScalesBySelector[selector] ?? maxScalesByFontSize[fontSize];
  };

  const measureText = element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const scale = fontFamily.includes('Inter-')
      ? (findMaxScale(element, fontSize) ?? fontScale)
      : 1;
    return { element, fontSize, lineHeight, scale };
  };

  const scaleNewElements = () =>
    [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
      .filter(element => !scaledElements.has(element))
      .filter(element => !element.parentElement.matches('[aria-hidden]'))
      .map(measureText)
      .forEach(({ element, fontSize, lineHeight, scale }) => {
        scaledElements.add(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      });

  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true,
  });
}
