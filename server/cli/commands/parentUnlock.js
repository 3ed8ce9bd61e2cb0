import { findParent } from '../findParent.js';
import { plainText } from '../plainText.js';
import { clientFromEnv } from '../providerClient.js';

export default async (typed) => {
  const client = clientFromEnv();
  const { path, displayName, phone } = await findParent(client, typed);
  await client.delete(`${path}/lock`);
  console.log(`${plainText(displayName)} (${phone}) can ask for a new code now.`);
};
