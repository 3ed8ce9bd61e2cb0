import { Command } from 'commander';
import { renameSync, writeFileSync } from 'node:fs';

import { inProject } from './project.js';
import { bundleArea } from './tiles/area.js';
import { bundleTown } from './tiles/town.js';
import { CommandError } from '../server/cli/CommandError.js';

const writeTiles = async (area, { out }) => {
  const bundle = area ? await bundleArea(area) : bundleTown();
  const json = JSON.stringify(bundle);
  // Written beside the old tiles first, so that a failure leaves them whole.
  writeFileSync(`${out}.new`, json);
  renameSync(`${out}.new`, out);
  const [count, kilobytes] = [Object.keys(bundle.tiles).length, Math.ceil(json.length / 1000)];
  console.log(`Wrote ${count} tiles of ${area ?? 'the demo town'} (${kilobytes} kB) to ${out}.`);
};

const program = new Command('npm run tiles --')
  .description("Bundles the app's map. Build the app again afterwards.")
  .argument('[AREA.pmtiles]', 'a Protomaps extract; without it, the demo town is drawn')
  .option('--out <FILE>', 'where to write', inProject('src/components/Map/tiles.json'))
  .action(writeTiles);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError || error.syscall)) throw error;
  program.error(error.message);
}
