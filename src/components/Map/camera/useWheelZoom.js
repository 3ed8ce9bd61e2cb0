/** Phones have no wheel: they pinch. */
export const useWheelZoom = () => {};
