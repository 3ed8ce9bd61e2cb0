import { parseJson, readText } from './readFile.js';
import { CommandError } from '../CommandError.js';

const isTimed = (item) => Number.isFinite(item?.second) && item.second >= 0;
const isPlace = ({ lat, lng }) => Number.isFinite(lat) && Number.isFinite(lng);

const problemsIn = (script) => {
  if (!Array.isArray(script?.steps) || script.steps.length === 0) return ['it has no "steps"'];
  const timedLists = {
    steps: script.steps,
    'trip.rides': script.trip?.rides ?? [],
    'trip.stopTimes': script.trip?.stopTimes ?? [],
  };
  return Object.entries(timedLists).flatMap(([name, list]) => {
    if (!Array.isArray(list)) return `${name} must be a list`;
    return list.flatMap((item, index) => {
      if (!isTimed(item)) return `${name}[${index}] needs a "second" of 0 or more`;
      if (name !== 'steps' || item.type || isPlace(item)) return [];
      return `steps[${index}] needs a "type", or "lat" and "lng"`;
    });
  });
};

/** Reads a script and checks its timing. The server judges everything else in it. */
export const readScript = async (file) => {
  const script = parseJson(await readText(file), file);
  const problems = problemsIn(script);
  if (problems.length > 0) {
    throw new CommandError(problems.map((problem) => `${file}: ${problem}.`).join('\n'));
  }
  return script;
};
