import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

import { freePort } from '../support/freePort.js';
import { PROGRAMS } from '../support/programs.js';
import { waitFor } from '../support/waitFor.js';

const read = (path) => readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');

const EXAMPLE = read('examples/kannel.conf');
const DOCUMENTED_SMS_URL = /SMS_URL='(.+)'/.exec(read('docs/kannel.md'))[1];
const EXAMPLE_PORTS = { admin: 13000, boxes: 13001, centre: 13010, sendsms: 13013 };
const EXAMPLE_SERVER = 'http://127.0.0.1:8080';
const FAKE_CENTRE = '/usr/lib/kannel/test/fakesmsc';
const SENDER = '+12025550100';

const bytesOf = (encoded) =>
  Buffer.from(
    encoded.replaceAll('+', ' ').replace(/%(..)/g, (_, hex) => String.fromCharCode(`0x${hex}`)),
    'latin1'
  );

/** Puts the parts that the fake centre prints together again, as a phone does. */
const assembleInto = (texts) => {
  const unfinished = new Map();
  return (line) => {
    const [, to, header, body] = /<\S+ (\S+) (?:udh (\S+) data|ucs-2) (\S*)>$/.exec(line) ?? [];
    if (!to) return;
    const [reference, total, number] = header ? bytesOf(header).subarray(-3) : [null, 1, 1];
    const parts = unfinished.get(reference) ?? new Map();
    unfinished.set(reference, parts.set(number, bytesOf(body)));
    if (parts.size < total) return;
    unfinished.delete(reference);
    const bytes = Buffer.concat(Array.from({ length: total }, (_, at) => parts.get(at + 1)));
    texts.push({ to, text: bytes.swap16().toString('utf16le'), parts: total });
  };
};

/**
 * A real Kannel on loopback, run from the shipped example with only its ports and folder changed.
 * `smsUrl` is known at once, so that the server can start first.
 */
export const prepareKannel = async () => {
  const bearerbox = PROGRAMS.kannel.path;
  const smsbox = join(dirname(bearerbox), 'smsbox');
  const ports = Object.fromEntries(
    await Promise.all(Object.keys(EXAMPLE_PORTS).map(async (name) => [name, await freePort()]))
  );
  const dir = mkdtempSync(join(tmpdir(), 'schoolbus-kannel-'));
  const configFile = join(dir, 'kannel.conf');
  const moved = new Map(Object.entries(EXAMPLE_PORTS).map(([name, port]) => [port, ports[name]]));
  const withPorts = (text) => text.replace(/\b130\d\d\b/g, (port) => moved.get(Number(port)));

  const running = new Set();
  const run = (program, ...args) => {
    const child = spawn(program, args, { stdio: ['ignore', 'ignore', 'pipe'] });
    running.add(child);
    child.once('exit', () => running.delete(child));
    return child;
  };
  const end = (child) => running.has(child) && child.kill('SIGKILL') && once(child, 'exit');

  const logs = () =>
    readdirSync(dir)
      .filter((file) => file.endsWith('.log'))
      .map((file) => readFileSync(join(dir, file), 'latin1'))
      .join('');
  const status = () =>
    fetch(`http://127.0.0.1:${ports.admin}/status.txt?password=CHANGE_ADMIN_PASSWORD`).then(
      (reply) => reply.text(),
      () => ''
    );
  const centreIsOnline = async () => /FAKE:\d+ \(online/.test(await status());

  // The fake centre takes a phone's message only on its command line, so each needs a new one.
  const texts = [];
  let centre;
  const connectCentre = async (count, message) => {
    await end(centre);
    await waitFor(async () => !(await centreIsOnline()), 'the centre to go offline');
    centre = run(FAKE_CENTRE, '-H', '127.0.0.1', '-r', ports.centre, '-m', count, message);
    createInterface({ input: centre.stderr }).on('line', assembleInto(texts));
    await waitFor(centreIsOnline, 'the centre to connect');
  };

  return {
    smsUrl: withPorts(DOCUMENTED_SMS_URL),
    ports: Object.values(ports),
    texts,
    start: async (serverUrl) => {
      writeFileSync(
        configFile,
        withPorts(EXAMPLE).replace(EXAMPLE_SERVER, serverUrl).replaceAll('/var/log/kannel', dir)
      );
      run(bearerbox, '-v', 4, configFile);
      await waitFor(async () => (await status()).includes('FAKE:'), 'bearerbox');
      run(smsbox, '-v', 4, configFile);
      await waitFor(async () => (await status()).includes('smsbox:'), 'smsbox');
      await connectCentre(0, '0 0 text unused');
    },
    /** A text from a phone, in the 16-bit form that phones use for accents. */
    reply: async (phone, text) => {
      const hex = Buffer.from(text, 'utf16le').swap16().toString('hex');
      const received = () => logs().split('Receive SMS').length;
      const before = received();
      await connectCentre(1, `${phone} ${SENDER} ucs2 ${hex.replace(/../g, '%$&')}`);
      await waitFor(() => received() > before, 'Kannel to take the reply');
    },
    logs,
    stop: async () => {
      await Promise.all([...running].map(end));
      rmSync(dir, { recursive: true, force: true });
    },
  };
};
