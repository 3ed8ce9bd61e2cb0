import { CommandError } from '../CommandError.js';
import { dayOrToday } from '../dayOrToday.js';
import { fetchSkips, skipsCsv, skipsTable } from '../dispatch/skips.js';
import { staffDesk } from '../dispatch/staffDesk.js';
import { clientFromEnv } from '../providerClient.js';

export default async ({ skips, csv }) => {
  const client = clientFromEnv();
  const settings = await client.get('/provider/settings');
  if (!skips) {
    const lost = await staffDesk(client, settings);
    if (lost > 0) throw new CommandError(`Replies that were not sent: ${lost}.`);
    return;
  }
  const date = dayOrToday(skips === true ? undefined : skips, settings.timezone);
  const rows = await fetchSkips(client, date);
  process.stdout.write(csv ? skipsCsv(rows) : `${skipsTable(rows, date)}\n`);
};
