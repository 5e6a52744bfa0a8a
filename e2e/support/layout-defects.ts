/** Runs in the page. Returns each small touch target, split word and word cut off at the side. */
export function findLayoutDefects() {
  const MIN_TARGET_SIZE = 48;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const root = document.querySelector('main');
  const defects = [];

  const isExposed = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');

  function isInHorizontalScroller(element) {
    if (element === root) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  for (const control of [...root.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].filter(
    isExposed,
  )) {
    const { offsetWidth, offsetHeight, ariaLabel, textContent } = control;
    if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE)
      defects.push(`Target "${ariaLabel ?? textContent}" is ${offsetWidth} by ${offsetHeight}`);
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (!isExposed(textNode.parentElement) || isInHorizontalScroller(textNode.parentElement))
      continue;
    // Web and mail addresses may break anywhere.
    if (/^\S+[.@]\S+$/.test(textNode.textContent)) continue;
    for (const { 0: word, index } of textNode.textContent.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const lineTops = new Set(
        [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
      );
      if (lineTops.size > 1) defects.push(`Word "${word}" is split across lines`);
      if (left < 0 || right > root.clientWidth) defects.push(`Word "${word}" is cut off`);
    }
  }
  return defects;
}
