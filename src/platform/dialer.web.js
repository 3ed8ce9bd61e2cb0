/** A browser never says whether a `tel:` link worked, so only a touch device is taken to dial. */
export const openDialer = async (number) => {
  if (!window.matchMedia('(pointer: coarse)').matches) return false;
  window.open(`tel:${number}`, '_self');
  return true;
};
