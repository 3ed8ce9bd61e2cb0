import fs from 'node:fs/promises';

import { CommandError } from '../CommandError.js';

export const readText = async (file) => {
  try {
    return new TextDecoder().decode(await fs.readFile(file));
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'there is no such file' : error.message;
    throw new CommandError(`Cannot read ${file}: ${cause}.`);
  }
};

export const parseJson = (text, source) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`${source} is not JSON: ${error.message}`);
  }
};
