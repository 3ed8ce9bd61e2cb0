import { clientFromEnv } from '../providerClient.js';
import { showKey } from '../showKey.js';

export default async (options) => {
  const reply = await clientFromEnv().post('/provider/key');
  showKey(reply, options, 'The old key no longer works. The new one:');
};
