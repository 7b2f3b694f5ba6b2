import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { email } from '#domain/schemas/account.js';
import { StartupError } from '../lib/errors.js';

const TRIAL_ADMIN = 'admin@example.com';
const LOOPBACK = /^(localhost|::1|127(\.\d{1,3}){3})$/;

const numberFrom = (min, max, meaning) =>
  z.coerce.number(meaning).min(min, meaning).max(max, meaning);
const count = (min, max) => {
  const meaning = `must be a whole number from ${min} to ${max}`;
  return numberFrom(min, max, meaning).int(meaning);
};
const file = z.string().refine(existsSync, 'must name a file that exists');

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: count(0, 65535).default(4000),
  DATA_DIR: z.string().default('./data'),
  MONGODB_URI: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb://')
    .optional(),
  MONGOD_PATH: file.optional(),
  ADMIN_EMAIL: z
    .string()
    .transform(list => list.split(',').filter(entry => entry.trim()))
    .refine(
      list => list.length > 0 && list.every(entry => email.safeParse(entry).success),
      'must be email addresses, separated by commas',
    )
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  TLS_CERT_FILE: file.optional(),
  TLS_KEY_FILE: file.optional(),
  TRUST_PROXY: count(0, 10).default(0),
  AUTO_RECEIVE_HOURS: numberFrom(
    Number.MIN_VALUE,
    8760,
    'must be above 0 and at most 8760',
  ).default(72),
  JOB_INTERVAL_SECONDS: numberFrom(0.01, 86_400, 'must be from 0.01 to 86400').default(60),
  REQUESTS_PER_MINUTE: count(1, 1e12).default(1200),
  SIGN_INS_PER_MINUTE: count(1, 1e12).default(120),
  LOG_LEVEL: z.enum(['error', 'info', 'debug'], 'must be error, info or debug').default('info'),
});

function refuseUnsafe(given, isLocalTrial) {
  if (Boolean(given.TLS_CERT_FILE) !== Boolean(given.TLS_KEY_FILE)) {
    throw new StartupError('TLS_CERT_FILE and TLS_KEY_FILE must be set together.');
  }
  const missing = [
    !given.ADMIN_EMAIL && (given.SMTP_URL || !isLocalTrial) && 'ADMIN_EMAIL',
    !given.SMTP_URL && !isLocalTrial && 'SMTP_URL',
    !isLocalTrial &&
      !given.TLS_CERT_FILE &&
      !given.TRUST_PROXY &&
      'either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY',
  ].filter(Boolean);
  if (missing.length > 0) {
    throw new StartupError(`A server that is more than a local trial needs ${missing.join('; ')}.`);
  }
}

export function readSettings(environment) {
  const filled = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data: given, error } = variables.safeParse(Object.fromEntries(filled));
  if (error) throw new StartupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);

  refuseUnsafe(given, LOOPBACK.test(given.HOST) && !given.TRUST_PROXY);
  const adminEmails = (given.ADMIN_EMAIL ?? [TRIAL_ADMIN]).map(entry => email.parse(entry));
  return {
    host: given.HOST,
    port: given.PORT,
    dataDir: path.resolve(given.DATA_DIR),
    mongodbUri: given.MONGODB_URI,
    mongodPath: given.MONGOD_PATH,
    adminEmails,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `SalonSetu <${adminEmails[0]}>`,
    tls: given.TLS_CERT_FILE && { certFile: given.TLS_CERT_FILE, keyFile: given.TLS_KEY_FILE },
    trustProxy: given.TRUST_PROXY,
    autoReceiveHours: given.AUTO_RECEIVE_HOURS,
    jobIntervalSeconds: given.JOB_INTERVAL_SECONDS,
    requestsPerMinute: given.REQUESTS_PER_MINUTE,
    signInsPerMinute: given.SIGN_INS_PER_MINUTE,
    logLevel: given.LOG_LEVEL,
  };
}

/** Empty until `loadSettings` has run, so read it inside functions. */
export const settings = {};

function readEnvFile() {
  try {
    // TextDecoder drops the byte order mark, which would become part of the first name.
    return existsSync('.env') ? parseEnv(new TextDecoder().decode(readFileSync('.env'))) : {};
  } catch (error) {
    throw new StartupError(`The .env file cannot be read (${error.code}).`);
  }
}

export function loadSettings() {
  Object.assign(settings, readSettings({ ...readEnvFile(), ...process.env }));
}
