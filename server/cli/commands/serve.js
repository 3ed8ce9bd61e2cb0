import { loadConfig } from '../../config.js';
import { listen } from '../listen.js';
import { stopOnSignal } from '../stopOnSignal.js';

export default async () => {
  const server = await listen(loadConfig(process.env));
  stopOnSignal(server.stop);
};
