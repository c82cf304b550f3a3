import axe from 'axe-core';

/** Every violation of axe's default rules on `page`, as one line for each element. */
export async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Text that is clipped, truncated or split within a word, and controls under 44 points, as one line each. */
export async function findLayoutFaults(page) {
  await page.evaluate(() => document.fonts.ready);
  return [...(await page.evaluate(findCutOffText)), ...(await page.evaluate(findSmallTargets))];
}

/** Runs in the page. Text marked `testID="preview"` may be truncated, because one tap shows all of it. */
function findCutOffText() {
  const TOLERANCE_PX = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  /** Text outside a scroll container is reachable, so the search stops at the first one on `axis`. */
  function isClipped(textBox, element, axis) {
    const overflow = getComputedStyle(element)[axis.overflow];
    if (overflow === 'auto' || overflow === 'scroll') return false;
    const box = element.getBoundingClientRect();
    const overhang = Math.max(box[axis.start] - textBox[axis.start], textBox[axis.end] - box[axis.end]);
    if (element === document.body) return overhang > TOLERANCE_PX;
    return (overflow !== 'visible' && overhang > TOLERANCE_PX) || isClipped(textBox, element.parentElement, axis);
  }

  function getRange(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { data: text, parentElement: element } = node;
    const isVisible = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!text.trim() || !isVisible || element.closest('[aria-hidden=true], [data-testid=preview]')) continue;
    const textBox = getRange(node, 0, text.trimEnd().length).getBoundingClientRect();
    if (AXES.some((axis) => isClipped(textBox, element, axis))) faults.push(`clipped: ${text}`);
    for (const { 0: word, index } of text.matchAll(/[\p{L}\d:]+/gu)) {
      if (getRange(node, index, index + word.length).getClientRects().length > 1) faults.push(`split word: ${word}`);
    }
  }
  for (const icon of document.querySelectorAll('button:not([aria-hidden=true] *) svg')) {
    if (isClipped(icon.getBoundingClientRect(), icon.parentElement, AXES[0]))
      faults.push(`clipped icon: ${icon.closest('button').textContent}`);
  }
  for (const input of document.querySelectorAll('input:placeholder-shown:not([aria-hidden=true] *)')) {
    const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font: getComputedStyle(input).font });
    if (context.measureText(input.placeholder).width > input.clientWidth) faults.push(`clipped: ${input.placeholder}`);
  }
  return faults;
}

/** Runs in the page. Links within a sentence are exempt, as in WCAG. */
function findSmallTargets() {
  const MIN_TARGET_PX = 44;
  const controls = document
    .querySelector('main')
    .querySelectorAll('button, input, [role=button], [role=switch], [role=radio], [role=tab]');
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_TARGET_PX)
    .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`);
}
