// Serves the demo to the local network, and starts Expo's bundler pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { EXPO_CLI, EXPO_ENV, inProject, ROOT } from './project.js';

const localAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const host = process.env.HOST || localAddress();
const port = process.env.PORT || '8080';

if (!host) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}

const start = (args, stdin, env) =>
  spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: [stdin, 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });

const children = [
  start([inProject('server/cli/schoolbus.js'), 'demo', ...process.argv.slice(2)], 'ignore', {
    HOST: host,
    PORT: port,
  }),
  // Expo gets the keyboard: it shows its QR code only then.
  start([EXPO_CLI, 'start', '--go', '--lan'], 'inherit', {
    ...EXPO_ENV,
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  }),
];

const stopBoth = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
