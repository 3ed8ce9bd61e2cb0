import { runImport } from '../../import/runImport.js';
import { clientFromEnv } from '../providerClient.js';

export default (dir, options) =>
  runImport(dir, options, { client: clientFromEnv(), out: process.stdout });
