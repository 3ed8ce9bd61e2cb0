import { clientFromEnv } from '../providerClient.js';

export default async ({ json }) => {
  const client = clientFromEnv();
  const { trackerKey } = await client.post('/provider/tracker-key');
  if (json) return console.log(JSON.stringify({ trackerKey }));
  console.log("Give each tracker its bus's number as the device id, and this server address:\n");
  console.log(`  ${client.address}/tracker/${trackerKey}\n`);
  console.log('It cannot be shown again, and any earlier address no longer works.');
};
