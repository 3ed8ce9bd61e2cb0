import { Gauge, Histogram, Registry } from 'prom-client';

import { countRows } from '../db/rows.js';

export const createMetrics = (context) => {
  const registry = new Registry();
  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  gauge('schoolbus_sockets', 'Sockets open on this node.', () => context.hub.connections.length);
  gauge('schoolbus_texts_waiting', 'Texts in the outbox, on all nodes.', () =>
    countRows(context.db.selectFrom('texts').where('expiresAt', '>', context.now()))
  );
  const alertDelay = new Histogram({
    name: 'schoolbus_alert_delay_seconds',
    help: 'From storing an alert to writing it to an open socket.',
    buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30],
    registers: [registry],
  });
  return { registry, alertDelay };
};
