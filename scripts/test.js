// Runs every part of the tests, or the parts named. With --strict, a missing program is a failure.
import { Argument, program } from 'commander';

import { runJest, runLint, runNodeTests, runPlaywright } from './test/runners.js';
import { PROGRAMS } from '../tests/support/programs.js';

const folder = (name, options) => () => runNodeTests(name, options);

const PARTS = {
  lint: { run: runLint },
  rules: { run: folder('rules') },
  eta: { run: folder('eta') },
  map: { run: folder('map') },
  server: { run: folder('server', { env: { TEST_DATABASE: 'sqlite' } }) },
  postgres: {
    run: folder('server', { env: { TEST_DATABASE: 'postgres' } }),
    needs: PROGRAMS.postgres,
  },
  faults: { run: folder('faults', { workers: 1 }), needs: PROGRAMS.postgres },
  kannel: { run: folder('kannel'), needs: PROGRAMS.kannel },
  import: { run: folder('import') },
  cli: { run: folder('cli') },
  state: { run: folder('state') },
  app: { run: runJest },
  browser: { run: runPlaywright, needs: PROGRAMS.chromium },
};

program
  .name('npm test --')
  .addArgument(new Argument('[parts...]').choices(Object.keys(PARTS)))
  .option('--strict', 'fail a part whose program is missing')
  .parse();

const runPart = (name) => {
  const { run, needs } = PARTS[name];
  if (needs && !needs.path) {
    return { [program.opts().strict ? 'failed' : 'skipped']: 1, note: needs.missing };
  }
  console.log(`\n== ${name}`);
  const started = Date.now();
  return { ...run(), note: `${Math.round((Date.now() - started) / 1000)} s` };
};

const tally = (results) =>
  ['passed', 'failed', 'skipped']
    .map((outcome) => `${results.reduce((sum, each) => sum + (each[outcome] ?? 0), 0)} ${outcome}`)
    .join(', ');

const names = program.args.length > 0 ? program.args : Object.keys(PARTS);
const results = names.map((name) => ({ name, ...runPart(name) }));

console.log();
for (const result of results) {
  console.log(`${result.name.padEnd(9)} ${tally([result])} (${result.note})`);
}
console.log(`\n${tally(results)}`);
process.exitCode = results.some(({ failed }) => failed) ? 1 : 0;
