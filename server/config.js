import envSchema from 'env-schema';
import path from 'node:path';

const secret = { type: 'string', minLength: 16 };

const read = (env, properties) => {
  const set = Object.entries(env).filter(([name, value]) => name in properties && value !== '');
  return envSchema({
    schema: { type: 'object', properties },
    data: Object.fromEntries(set),
    env: false,
  });
};

export const loadDatabaseUrl = (env = process.env) =>
  read(env, { DATABASE_URL: { type: 'string', default: 'data/schoolbus.db' } }).DATABASE_URL;

const checkSmsUrl = (url) => {
  const isTemplate = /^https?:/i.test(url) && url.includes('{to}') && url.includes('{text}');
  if (!isTemplate || !URL.canParse(url)) {
    throw new Error('SMS_URL must be an http or https URL that holds {to} and {text}.');
  }
  return url;
};

export const loadConfig = (env = process.env) => {
  const values = read(env, {
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 8080 },
    SMS_URL: { type: 'string' },
    SMS_INBOUND_TOKEN: secret,
    METRICS_TOKEN: secret,
    AUTH_REQUESTS_PER_MINUTE: { type: 'integer', minimum: 1, default: 30 },
    TRUST_PROXY: { type: 'string', default: 'loopback' },
    LOG_LEVEL: { enum: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' },
    WEB_ROOT: { type: 'string', default: path.join(import.meta.dirname, '../dist/web') },
  });
  return {
    host: values.HOST,
    port: values.PORT,
    databaseUrl: loadDatabaseUrl(env),
    smsUrl: values.SMS_URL && checkSmsUrl(values.SMS_URL),
    smsInboundToken: values.SMS_INBOUND_TOKEN,
    metricsToken: values.METRICS_TOKEN,
    authRequestsPerMinute: values.AUTH_REQUESTS_PER_MINUTE,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    webRoot: path.resolve(values.WEB_ROOT),
  };
};
