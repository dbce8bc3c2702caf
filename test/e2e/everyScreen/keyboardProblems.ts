import { getSurface, waitForLayout } from './measurePage';

/** Scrolls the element into view, then hit-tests its top and bottom edges. */
function isReachable(locator) {
  return locator.evaluate(element => {
    // `scrollIntoView` would also move ancestors that the user cannot scroll.
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(ancestor).overflowY)) {
        ancestor.scrollTop +=
          element.getBoundingClientRect().bottom - ancestor.getBoundingClientRect().bottom;
      }
    }
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every(y => {
      const hit = document.elementFromPoint(left + width / 2, y);
      // A disabled button passes the hit to its parent.
      return element.contains(hit) || (element.disabled && hit === element.parentElement);
    });
  });
}

/**
 * Shortens the viewport by the keyboard of `phone`, as a keyboard-avoiding view does, and finds
 * the fields, and the button `actionName`, that cannot be scrolled fully into view.
 */
export async function findKeyboardProblems(page, { width, height, keyboardHeight }, actionName) {
  const surface = getSurface(page);
  const fields = await surface.getByRole('textbox').all();
  if (fields.length === 0) {
    return [];
  }
  await page.setViewportSize({ width, height: height - keyboardHeight });
  await waitForLayout(page);

  const problems = [];
  for (const field of fields) {
    await field.focus();
    if (!(await isReachable(field))) {
      problems.push(`under the keyboard: ${await field.getAttribute('aria-label')}`);
    }
  }
  const action = surface.getByRole('button', { name: actionName, exact: true });
  if (actionName && !(await isReachable(action))) {
    problems.push(`under the keyboard: ${actionName}`);
  }
  return problems;
}
