// Takes the README's screenshots of the real app on a real server, and rewrites their table.
import fs from 'node:fs';
import { chromium } from 'playwright';

import { inProject, runStep } from './project.js';
import { SCENES, stageMorning } from './screenshots/scenes.js';
import { PROGRAMS } from '../tests/support/programs.js';

const FOLDER = 'docs/screenshots';
const TABLE = /(<!-- screenshots -->)[^]*(<!-- \/screenshots -->)/;
const COLUMNS = 3;

const tableOf = (scenes) => {
  const row = (cells) => `| ${cells.join(' | ')} |`;
  const picture = ({ file, title }) => `<img src="${FOLDER}/${file}" alt="${title}" width="240">`;
  return [
    row(scenes.map(({ title }) => title)),
    row(scenes.map(() => '---')),
    row(scenes.map(picture)),
  ].join('\n');
};

const rewriteTable = () => {
  const readme = inProject('README.md');
  const text = fs.readFileSync(readme, 'utf8');
  if (!TABLE.test(text)) throw new Error('README.md has no <!-- screenshots --> section.');
  const scenes = SCENES.toSorted((a, b) => a.place - b.place);
  const tables = [scenes.slice(0, COLUMNS), scenes.slice(COLUMNS)].map(tableOf);
  fs.writeFileSync(readme, text.replace(TABLE, `$1\n\n${tables.join('\n\n')}\n\n$2`));
  runStep(process.execPath, ['node_modules/prettier/bin/prettier.cjs', '--write', 'README.md']);
};

if (!PROGRAMS.chromium.path) throw new Error(PROGRAMS.chromium.missing);
const browser = await chromium.launch({ executablePath: PROGRAMS.chromium.path });
const stage = await stageMorning(browser);
try {
  for (const { file, show } of SCENES) {
    await show(stage);
    await stage.settle();
    await stage.phone.page.screenshot({ path: inProject(FOLDER, file) });
    console.log(`${FOLDER}/${file}`);
  }
} finally {
  await browser.close();
  await stage.server.stop();
}
rewriteTable();
