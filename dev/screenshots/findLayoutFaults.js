/** Runs in the page. Lists the words that break across lines or that an ancestor cuts off sideways. */
export function findLayoutFaults() {
  function isClipped(rectangle, element) {
    const {overflowX} = getComputedStyle(element);
    if (overflowX === 'auto' || element === document.body) {
      return false;
    }
    const {left, right} = element.getBoundingClientRect();
    const isOutside = rectangle.left < left - 1 || rectangle.right > right + 1;
    return (overflowX === 'hidden' && isOutside) || isClipped(rectangle, element.parentElement);
  }

  const faults = new Set();
  const walker = document.createTreeWalker(document.getElementById('phone'), NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const isVisible = node.parentElement.checkVisibility({visibilityProperty: true});
    for (const match of isVisible ? node.data.matchAll(/[\p{L}\d]+/gu) : []) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rectangles = [...range.getClientRects()].filter((rectangle) => rectangle.width > 0);
      if (rectangles.length > 1) {
        faults.add(`"${match[0]}" breaks across lines`);
      } else if (rectangles.length === 1 && isClipped(rectangles[0], node.parentElement)) {
        faults.add(`"${match[0]}" is clipped`);
      }
    }
  }
  return [...faults];
}
