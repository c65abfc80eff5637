/** Runs in the app's page. Names text that is cut off or lies on other text, and controls too small for a thumb. */
export function layoutFaults(body: Element): string[] {
    const root = body.querySelector('[role="dialog"]') ?? body;
    const faults: string[] = [];
    const shows = (element: Element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });

    /** The part of a box that its scrolling and clipping ancestors let through. */
    function seenPart(box: DOMRect, element: Element, text: string) {
        let { top, bottom } = box;
        for (let parent: Element | null = element; parent && parent !== body; parent = parent.parentElement) {
            const { overflowY } = getComputedStyle(parent);
            const frame = parent.getBoundingClientRect();
            if (overflowY !== 'visible') {
                const cutShort =
                    overflowY === 'hidden' && bottom > top && (top < frame.top - 1 || bottom > frame.bottom + 1);
                if (cutShort || box.left < frame.left - 1 || box.right > frame.right + 1) {
                    faults.push(`Cut off: ${text}`);
                }
                top = Math.max(top, frame.top);
                bottom = Math.min(bottom, frame.bottom);
            }
        }
        return { text, element, top, bottom, left: box.left, right: box.right };
    }

    const isOnTop = ({ element, left, right, top, bottom }: ReturnType<typeof seenPart>) =>
        bottom > top && document.elementsFromPoint((left + right) / 2, (top + bottom) / 2).includes(element);

    const lines = [...root.querySelectorAll('[role="main"] *, [role="dialog"] *')].filter(shows).flatMap(element =>
        [...element.childNodes]
            .filter(node => node.nodeType === Node.TEXT_NODE && node.textContent?.trim())
            .flatMap(node => {
                const range = document.createRange();
                range.selectNode(node);
                // A line's box is taller than its letters.
                const inked = ({ x, y, width, height }: DOMRect) =>
                    new DOMRect(x, y + height / 6, width, (height * 2) / 3);
                return [...range.getClientRects()].map(box => seenPart(inked(box), element, node.textContent ?? ''));
            })
            .filter(isOnTop),
    );
    if (lines.length === 0) {
        faults.push('No text shows');
    }
    lines.forEach((a, index) => {
        if (a.left < 0 || a.right > body.clientWidth) {
            faults.push(`Off screen: ${a.text}`);
        }
        for (const b of lines.slice(index + 1)) {
            if (a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom && b.top < a.bottom) {
                faults.push(`Overlap: ${a.text} / ${b.text}`);
            }
        }
    });

    const controls = root.querySelectorAll(
        'button, [role="tab"], [role="radio"], [role="checkbox"], textarea, input:not([role])',
    );
    for (const control of [...controls].filter(shows)) {
        const { width, height } = control.getBoundingClientRect();
        if (Math.round(Math.min(width, height)) < 44) {
            faults.push(`Under 44 points: ${control.ariaLabel ?? control.textContent}`);
        }
    }
    return faults;
}
