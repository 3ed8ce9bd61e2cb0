// Long enough to be spoken; a child's name must not linger in the page after sign-out.
const KEPT_MS = 15_000;

// react-native-web announces nothing, so lines go to a live region that is out of sight.
const region = document.createElement('div');
region.setAttribute('role', 'log');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

export const announce = (text) => {
  const line = document.createElement('p');
  line.textContent = text;
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
};
