/** A phone's screen is drawn on a thread of its own, so there is nothing to wait for. */
export const afterRedraw = (work) => work();
