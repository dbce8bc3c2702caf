/** The chart draws labels beyond its edges in order to scroll, so its text is not measured. */
export const CHART_SELECTOR = 'div:has(> [data-testid="price-pane"])';

export const SHEET_SELECTOR = '[aria-modal="true"]';

/** Returns the topmost sheet, or the whole page when none is open. */
export function getSurface(page) {
  return page.locator(`body, ${SHEET_SELECTOR}`).last();
}

/** Waits until two frames pass without a DOM mutation or a finite animation. */
export function waitForLayout(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const isFinite = animation => animation.effect.getTiming().iterations !== Infinity;
    while (idleFrameCount < 2) {
      idleFrameCount = document.getAnimations().some(isFinite) ? 0 : idleFrameCount + 1;
      // `onLayout` is reported from a timer that follows the frame.
      await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
    }
    observer.disconnect();
  });
}

/** Measures the texts, fields and controls of the surface, including those scrolled out of view. */
export function measurePage(page) {
  return getSurface(page).evaluate((surface, chartSelector) => {
    const canvas = document.createElement('canvas').getContext('2d');

    // The notification banner stands in for the phone's own, which is not part of the app.
    const ignoredSelector = '[aria-hidden="true"], [data-testid="system-notification"]';

    function listElements(selector) {
      return [...surface.querySelectorAll(selector)].filter(
        element => element.checkVisibility() && !element.closest(ignoredSelector),
      );
    }

    function isScrollable(element) {
      return /auto|scroll/.test(getComputedStyle(element).overflow);
    }

    /** Returns the intersection of the boxes that should contain the content of `element`. */
    function getBounds(element) {
      const bounds = { left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity };
      let [scrollsX, scrollsY] = [false, false];
      for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        const box = ancestor.getBoundingClientRect();
        scrollsX ||= /auto|scroll/.test(style.overflowX);
        scrollsY ||= /auto|scroll/.test(style.overflowY);
        if (style.display === 'contents') {
          continue;
        }
        if (!scrollsX) {
          bounds.left = Math.max(bounds.left, box.left);
          bounds.right = Math.min(bounds.right, box.right);
        }
        if (!scrollsY) {
          bounds.top = Math.max(bounds.top, box.top);
          bounds.bottom = Math.min(bounds.bottom, box.bottom);
        }
        if (style.position === 'fixed') {
          break;
        }
      }
      return bounds;
    }

    /** Returns each word with one box for each line that it occupies. */
    function measureWords(node) {
      return [...node.data.matchAll(/[^\s/–—-]+/g)].map(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return { word, boxes: [...range.getClientRects()].map(box => box.toJSON()) };
      });
    }

    const scrollers = listElements('*').filter(isScrollable);
    const texts = listElements(':not(svg *)').flatMap(element => {
      const words = [...element.childNodes]
        .filter(node => node.nodeType === Node.TEXT_NODE)
        .flatMap(measureWords);
      if (words.length === 0) {
        return [];
      }
      const { color, backgroundColor } = getComputedStyle(element);
      return {
        text: element.textContent,
        words: element.closest(chartSelector) ? [] : words,
        bounds: getBounds(element),
        scrollerIndex: scrollers.findLastIndex(scroller => scroller.contains(element)),
        colors: [color, backgroundColor, getComputedStyle(element.parentElement).backgroundColor],
        parentText: element.parentElement.innerText,
        groupLabel: element.closest('[aria-label]:not([aria-modal])')?.ariaLabel ?? '',
      };
    });

    const fields = listElements('input').map(input => {
      const { font, paddingLeft, paddingRight } = getComputedStyle(input);
      const text = input.value || input.placeholder;
      canvas.font = font;
      return {
        text,
        textWidth: canvas.measureText(text).width,
        width: input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight),
      };
    });

    const controlSelector = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link', 'slider']
      .map(role => `[role="${role}"]`)
      .join();
    const controls = listElements(`button, input, textarea, ${controlSelector}`).map(control => ({
      name: control.ariaLabel ?? control.textContent,
      width: control.offsetWidth,
      height: control.offsetHeight,
    }));

    const labels = listElements('[aria-label]').map(element => element.ariaLabel);
    return { texts, fields, controls, labels };
  }, CHART_SELECTOR);
}
