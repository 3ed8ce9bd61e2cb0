const KEPT_LINES = 5;

// react-native-web announces nothing, so lines go to a live region that is out of sight.
const region = document.createElement('div');
region.setAttribute('role', 'log');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

export const announce = (text) => {
  const line = document.createElement('p');
  line.textContent = text;
  region.append(line);
  if (region.childElementCount > KEPT_LINES) region.firstChild.remove();
};
