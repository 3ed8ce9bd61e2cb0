import { CommandError } from '../CommandError.js';
import { clientFromEnv } from '../providerClient.js';
import { table } from '../table.js';

// These stay text even when they look like numbers. The rest are JSON.
const TEXT_SETTINGS = ['name', 'timezone', 'dispatchPhone', 'emergencyNumber'];

const parseChange = (change, current) => {
  const [, name, text] = change.match(/^(\w+)=(.*)$/s) ?? [];
  if (!Object.hasOwn(current, name)) {
    const names = Object.keys(current).join(', ');
    throw new CommandError(`"${change}" is not NAME=VALUE with one of these names: ${names}.`);
  }
  if (text === '') return [name, null];
  if (TEXT_SETTINGS.includes(name)) return [name, text];
  try {
    return [name, JSON.parse(text)];
  } catch {
    const form = { boolean: 'true or false', number: 'a number' }[typeof current[name]];
    const hours = '[{"days":["mon","tue"],"from":"06:00","to":"17:30"}]';
    throw new CommandError(`${name} must be ${form ?? `JSON such as ${hours}`}, not "${text}".`);
  }
};

const show = (value) => (value && typeof value === 'object' ? JSON.stringify(value) : value);

export default async (changes) => {
  const client = clientFromEnv();
  let settings = await client.get('/provider/settings');
  if (changes.length > 0) {
    const patch = Object.fromEntries(changes.map((change) => parseChange(change, settings)));
    settings = await client.patch('/provider/settings', patch);
  }
  console.log(table(Object.entries(settings).map(([name, value]) => [name, show(value) ?? '-'])));
};
