import { findParent } from '../findParent.js';
import { plainText } from '../plainText.js';
import { clientFromEnv } from '../providerClient.js';

export default async (typed) => {
  const client = clientFromEnv();
  const { path, displayName, phone } = await findParent(client, typed);
  await client.delete(`${path}/sessions`);
  console.log(`${plainText(displayName)} (${phone}) is signed out on every device.`);
};
