import { createContext } from './createContext.js';
import { resumeAfterRestore } from './db/backup.js';
import { openDatabase } from './db/openDatabase.js';
import { acceptSockets } from './feed/acceptSockets.js';
import { addApi } from './http/addApi.js';
import { createHttpServer } from './http/createHttpServer.js';
import { createDrain } from './http/drain.js';
import { createGateway } from './sms/gateway.js';
import { startTimedWork } from './upkeep/timedWork.js';

// Room for a whole city's phones to come back at once; the system may cap it.
const CONNECTION_BACKLOG = 16_384;

/**
 * Starts one node. `stop()` drains it: requests under way finish, and phones are told to reconnect.
 *
 * @param {object} config from `loadConfig`
 * @param {object} [options] `now`, `sendSms`, `onParentConnected`, `logLevel` and `logStream`
 */
export const startServer = async (config, options = {}) => {
  if (!config.smsUrl && !options.sendSms) {
    throw new Error('Set SMS_URL to your SMS gateway: a URL that holds {to} and {text}.');
  }
  const { now = () => Date.now(), sendSms = createGateway(config.smsUrl) } = options;
  const app = createHttpServer(config, options);
  const db = await openDatabase(config.databaseUrl);
  await resumeAfterRestore(db, now());
  const context = await createContext({ config, db, log: app.log, now, sendSms });
  await addApi(app, context);
  const closeSockets = acceptSockets(app.server, context, options.onParentConnected);
  const drain = createDrain(app);
  const timedWork = startTimedWork(context);

  const stop = async () => {
    closeSockets();
    context.inboxWaiters.close();
    await drain();
    await timedWork.stop();
    await context.textSender.stop();
    await context.signals.close();
    await db.destroy();
  };

  try {
    const url = await app.listen({
      host: config.host,
      port: config.port,
      backlog: CONNECTION_BACKLOG,
    });
    return { url, db, context, runTimedWork: timedWork.runNow, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
