// Loads a private copy of src/ for each launch of the app, wired to that launch's hardware.
import { existsSync } from 'node:fs';

const SRC = new URL('../../../src/', import.meta.url).href;

let fakes;

/** @param {{modules: Record<string, string[]>, globals: string[]}} names */
export const initialize = (names) => {
  fakes = names;
};

const launchOf = (url) => url && new URL(url).searchParams.get('launch');

export const resolve = (specifier, context, next) => {
  const launch = launchOf(context.parentURL);
  if (!launch) return next(specifier, context);
  const found = (url) => ({ url: `${url}?launch=${launch}`, shortCircuit: true });
  if (specifier in fakes.modules) return found(`fake:${specifier}`);
  const url = specifier.startsWith('.') && new URL(specifier, context.parentURL);
  if (!url || !url.href.startsWith(SRC)) return next(specifier, context);
  return found(existsSync(url) ? url.href : `${url.href}.js`);
};

export const load = async (url, context, next) => {
  const launch = launchOf(url);
  if (!launch) return next(url, context);
  const own = `globalThis.launches[${launch}]`;
  if (url.startsWith(SRC)) {
    const loaded = await next(url, context);
    return { ...loaded, source: `const {${fakes.globals}} = ${own}.globals;${loaded.source}` };
  }
  const name = new URL(url).pathname;
  const fake = `${own}.modules['${name}']`;
  const source = `export default ${fake}; export const {${fakes.modules[name]}} = ${fake};`;
  return { format: 'module', source, shortCircuit: true };
};
