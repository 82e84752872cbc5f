import { type } from 'arktype';
import ipaddr from 'ipaddr.js';

const PositiveInteger = type('string.integer.parse').to('number > 0');

const AddressList = type('string').narrow(
  (text, context) =>
    text
      .split(',')
      .every((entry) => ipaddr.isValid(entry.trim()) || ipaddr.isValidCIDR(entry.trim())) ||
    context.mustBe('comma-separated IP addresses or CIDR ranges'),
);

const Config = type({
  DATABASE_URL: type(/^postgres(?:ql)?:\/\//).describe('a postgres:// URL'),
  SMTP_URL: type('string.url')
    .matching(/^smtps?:\/\//)
    .describe('an smtp:// or smtps:// URL'),
  MAIL_FROM: type(/\S@\S/).describe('an e-mail address'),
  AUTH_SECRET: 'string >= 32',
  PHOTO_DIRECTORY: 'string',
  HOST: 'string = "127.0.0.1"',
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  LOG_LEVEL: "'error' | 'warn' | 'info' = 'info'",
  'TRUSTED_PROXIES?': AddressList,
  'REQUESTS_PER_MINUTE?': PositiveInteger,
  'DATABASE_POOL_SIZE?': PositiveInteger.to('number >= 4'),
  'JOB_LEASE_SECONDS?': PositiveInteger,
  'EXPO_ACCESS_TOKEN?': 'string',
  'VALHALLA_URL?': 'string.url.http',
  'IMPRINT_URL?': 'string.url.http',
  'PRIVACY_URL?': 'string.url.http',
});
export type Config = typeof Config.infer;

/** Throws an error that names each missing or invalid variable. An empty value counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const config = Config(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (config instanceof type.errors) throw new Error(`Invalid configuration:\n${config.summary}`);
  return config;
}
