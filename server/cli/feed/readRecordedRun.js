import path from 'node:path';

import { parseJson, readText } from './readFile.js';
import { CommandError } from '../CommandError.js';

const isFix = (fix) => Number.isFinite(fix?.lat + fix?.lng + Date.parse(fix?.recordedAt));

/** One run from a file of runs, one to a line, and its route from the routes.json beside it. */
export const readRecordedRun = async (file, runId) => {
  const runs = (await readText(file))
    .split('\n')
    .flatMap((line, index) => (line.trim() ? parseJson(line, `${file}, line ${index + 1},`) : []));
  const run = runId ? runs.find((each) => each?.id === runId) : runs[0];
  if (!run) {
    const ids = runs.map((each) => each?.id).join(', ') || 'none';
    throw new CommandError(`${file} has no such run. It has: ${ids}.`);
  }
  if (!run.positions?.length || !run.positions.every?.(isFix)) {
    throw new CommandError(`Run ${run.id} needs "positions", each with lat, lng and recordedAt.`);
  }

  const routesFile = path.join(path.dirname(file), 'routes.json');
  const routes = parseJson(await readText(routesFile), routesFile);
  const route = routes.find?.(({ id }) => id === run.routeId);
  if (!route) throw new CommandError(`${routesFile} has no route "${run.routeId}".`);
  return { run, route };
};
