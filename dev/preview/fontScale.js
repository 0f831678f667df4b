import {usePreviewStore} from './previewStore';
import {getQueryParameter} from './queryParameters';
import {ICON_FONT_FAMILY} from './registerFonts';

// Text, nested Text and TextInput as react-native-web renders them. A phone does not scale SVG text.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] :is(span, a), input, textarea';
const SCALED_ATTRIBUTE = 'data-font-scaled';

function readFontScale() {
  const parameter = getQueryParameter('fontScale') ?? '1';
  const fontScale = Number(parameter);
  if (!Number.isFinite(fontScale) || fontScale <= 0) {
    throw new RangeError(`fontScale must be a positive number; received "${parameter}"`);
  }
  return fontScale;
}

function readTextStyle(element) {
  const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
  return {element, fontFamily, fontSize, lineHeight};
}

/** Sets the custom properties that index.html applies to elements with SCALED_ATTRIBUTE. */
function scaleText(container, fontScale) {
  // Without the attribute, the computed styles are the app's unscaled ones.
  container.querySelectorAll(`[${SCALED_ATTRIBUTE}]`).forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) {
    return;
  }
  const textStyles = Array.from(container.querySelectorAll(TEXT_SELECTOR), readTextStyle);
  for (const {element, fontFamily, fontSize, lineHeight} of textStyles) {
    if (fontFamily !== ICON_FONT_FAMILY) {
      const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${fontScale})`;
      element.style.setProperty('--font-size', `calc(${fontSize} * ${fontScale})`);
      element.style.setProperty('--line-height', scaledLineHeight);
      element.setAttribute(SCALED_ATTRIBUTE, '');
    }
  }
}

/**
 * Emulates the system text size inside `container`, which react-native-web does not implement.
 * `maxFontSizeMultiplier` and `allowFontScaling` do not reach the DOM, so they have no effect here.
 */
export function startFontScaling(container) {
  usePreviewStore.setState({fontScale: readFontScale()});

  const observer = new MutationObserver(updateText);
  function updateText() {
    scaleText(container, usePreviewStore.getState().fontScale);
    // Discards the mutations that scaleText made.
    observer.takeRecords();
  }
  observer.observe(container, {subtree: true, childList: true, attributeFilter: ['class', 'style']});
  usePreviewStore.subscribe(updateText);
}
