/**
 * Texts that leave the screen or their own box, or break inside a word. A strip
 * that scrolls sideways may run on, and Korean may break between any syllables.
 */
export const cutOff = page =>
  page.evaluate(() => {
    const {document, innerWidth, getComputedStyle, Range} = globalThis;
    const scrollsSideways = box =>
      box &&
      (getComputedStyle(box).overflowX === 'auto' ||
        scrollsSideways(box.parentElement));
    const breaksWord = box =>
      [...box.childNodes].some(node =>
        [...(node.data ?? '').matchAll(/\p{Script=Latin}{2,}/gu)].some(
          ({index, 0: word}) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range.getClientRects().length > 1;
          },
        ),
      );
    const hidesPlaceholder = input => {
      const {font, paddingLeft} = getComputedStyle(input);
      const pen = Object.assign(
        document.createElement('canvas').getContext('2d'),
        {font},
      );
      return (
        pen.measureText(input.placeholder).width >
        input.clientWidth - 2 * parseFloat(paddingLeft)
      );
    };
    const overflows = box => {
      const {left, right} = box.getBoundingClientRect();
      return (
        box.scrollWidth > box.clientWidth + 1 ||
        ((left < -1 || right > innerWidth + 1) && !scrollsSideways(box))
      );
    };
    return [
      ...document.querySelectorAll('#app [dir=auto], [role=dialog] [dir=auto]'),
    ]
      .filter(
        box => box.checkVisibility() && !box.closest('[aria-hidden=true]'),
      )
      .filter(box =>
        box.matches('input, textarea')
          ? hidesPlaceholder(box)
          : overflows(box) || breaksWord(box),
      )
      .map(box => box.placeholder ?? box.textContent);
  });

/** As a phone's largest text size does. Tab labels and header titles keep their size there. */
export const doubleText = page =>
  page.evaluate(() => {
    const {document, getComputedStyle} = globalThis;
    const fresh = [
      ...document.querySelectorAll(
        ':is(#app, [role=dialog]) [dir=auto]:not([data-doubled])',
      ),
    ]
      .filter(
        box =>
          !box.closest('[role=tab]') &&
          !(
            box.matches('h1') &&
            getComputedStyle(box).textOverflow === 'ellipsis'
          ),
      )
      .map(box => [box, parseFloat(getComputedStyle(box).fontSize)]);
    for (const [box, size] of fresh) {
      box.dataset.doubled = '';
      box.style.fontSize = `${size * 2}px`;
    }
  });

/** Whether all of it shows with no scrolling, and with nothing over its lower edge. */
export const isWhollyInView = part =>
  part.evaluate(box => {
    const {left, top, bottom, width} = box.getBoundingClientRect();
    return [top + 1, bottom - 1].every(y =>
      box.contains(globalThis.document.elementFromPoint(left + width / 2, y)),
    );
  });
