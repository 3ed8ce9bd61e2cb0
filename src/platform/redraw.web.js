/** A page has one thread: work that can wait a moment goes behind what the parent is looking at. */
export const afterRedraw = (work) => (document.hidden ? work() : setTimeout(work));
