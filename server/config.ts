import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';

import { number, object, string, ValidationError, type InferType } from 'yup';

interface ServiceAccount {
  email: string;
  key: string;
}

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  trustedProxies: string;
  tokenSecret: string;
  productId: string;
  apple: {
    bundleId: string;
    appId: number;
    issuerId: string;
    keyId: string;
    privateKey: string;
    rootCertificate: Buffer;
  };
  google: { packageName: string; serviceAccount: ServiceAccount };
}

/** Fastify's names for the private address ranges. */
const PRIVATE_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

/** A reverse proxy connects from a private address, and a client on the internet cannot. */
export const DEFAULT_TRUSTED_PROXIES = PRIVATE_RANGE_NAMES.join(',');

function isAddressRange(range: string): boolean {
  return PRIVATE_RANGE_NAMES.includes(range) || isIP(range.replace(/\/\d+$/, '')) !== 0;
}

const requiredString = string().required('${path} is not set');
const integer = number().typeError('${path} must be an integer').integer();

const settingsSchema = object({
  DATABASE_URL: requiredString.matches(/^postgres(ql)?:\/\//, {
    message: '${path} must be a postgres:// URL',
    excludeEmptyString: true,
  }),
  HOST: string().default('0.0.0.0'),
  PORT: integer.min(0).max(65_535).default(8787),
  TRUSTED_PROXIES: string()
    .default(DEFAULT_TRUSTED_PROXIES)
    .test('ranges', '${path} must list IP addresses or CIDR ranges', (ranges) =>
      ranges.split(',').every((range) => isAddressRange(range.trim())),
    ),
  TOKEN_SECRET: requiredString.min(32),
  PRODUCT_ID: requiredString,
  APPLE_BUNDLE_ID: requiredString,
  APPLE_APP_ID: integer.required('${path} is not set'),
  APPLE_ISSUER_ID: requiredString,
  APPLE_KEY_ID: requiredString,
  APPLE_PRIVATE_KEY_FILE: requiredString,
  APPLE_ROOT_CERTIFICATE_FILE: requiredString,
  GOOGLE_PACKAGE_NAME: requiredString,
  GOOGLE_SERVICE_ACCOUNT_FILE: requiredString,
});

type Settings = InferType<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

const serviceAccountSchema = object({ client_email: requiredString, private_key: requiredString });

function parseSettings(env: Environment): Settings {
  const nonEmptyEnv = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  try {
    return settingsSchema.validateSync(nonEmptyEnv, { abortEarly: false });
  } catch (error) {
    if (error instanceof ValidationError) throw new Error(error.errors.join('\n'));
    throw error;
  }
}

function parsePrivateKey(pem: string | Buffer): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseCertificate(content: Buffer): Buffer {
  return new X509Certificate(content).raw;
}

function parseServiceAccount(content: Buffer): ServiceAccount {
  const account = serviceAccountSchema.validateSync(JSON.parse(new TextDecoder().decode(content)));
  return { email: account.client_email, key: parsePrivateKey(account.private_key) };
}

/** Reads every setting and credential file. An error names the settings, never their values. */
export function loadConfig(env: Environment): ServerConfig {
  const settings = parseSettings(env);

  function loadFile<Value>(
    name: keyof Settings & `${string}_FILE`,
    expectedContent: string,
    parseContent: (content: Buffer) => Value,
  ): Value {
    try {
      return parseContent(readFileSync(settings[name]));
    } catch {
      // The cause is dropped, because a parser's message can quote the secret.
      throw new Error(`${name} must be the path of a readable ${expectedContent}`);
    }
  }

  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    tokenSecret: settings.TOKEN_SECRET,
    productId: settings.PRODUCT_ID,
    apple: {
      bundleId: settings.APPLE_BUNDLE_ID,
      appId: settings.APPLE_APP_ID,
      issuerId: settings.APPLE_ISSUER_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: loadFile('APPLE_PRIVATE_KEY_FILE', '.p8 private key', parsePrivateKey),
      rootCertificate: loadFile('APPLE_ROOT_CERTIFICATE_FILE', 'certificate', parseCertificate),
    },
    google: {
      packageName: settings.GOOGLE_PACKAGE_NAME,
      serviceAccount: loadFile('GOOGLE_SERVICE_ACCOUNT_FILE', 'JSON key', parseServiceAccount),
    },
  };
}
