import { CommandError } from './CommandError.js';
import { startServer } from '../startServer.js';

const ADVICE = {
  EADDRINUSE: 'is in use. Stop what uses it, or set PORT.',
  EACCES: 'needs more rights than this user has. Set PORT above 1023.',
  EADDRNOTAVAIL: 'is not an address of this machine. Check HOST.',
};

/** Starts the server, and explains an address that cannot be had. */
export const listen = async (config, options) => {
  try {
    return await startServer(config, options);
  } catch (error) {
    if (error.syscall !== 'listen' || !ADVICE[error.code]) throw error;
    throw new CommandError(`${config.host}:${config.port} ${ADVICE[error.code]}`);
  }
};
