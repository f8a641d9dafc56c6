import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { afterAll, expect, test } from 'vitest';

import { loadConfig } from './config';
import { createServerSettings } from '../test/server/support/serverSettings';

const { env, writeFile, removeFiles } = createServerSettings('postgres://localhost/barline');
const requiredNames = Object.keys(env).filter((name) => name !== 'HOST' && name !== 'PORT');

afterAll(removeFiles);

test.each(requiredNames)('%s is required', (name) => {
  expect(() => loadConfig({ ...env, [name]: '' })).toThrow(new Error(`${name} is not set`));
});

test('all missing settings are named at once', () => {
  for (const name of requiredNames) expect(() => loadConfig({})).toThrow(`${name} is not set`);
});

test('an empty optional setting takes its default', () => {
  expect(loadConfig({ ...env, HOST: '', PORT: '' })).toMatchObject({ host: '0.0.0.0', port: 8787 });
});

test('TRUSTED_PROXIES accepts addresses, CIDR ranges and range names', () => {
  const trustedProxies = '203.0.113.7, 2001:db8::/32,loopback';

  expect(loadConfig({ ...env, TRUSTED_PROXIES: trustedProxies })).toMatchObject({ trustedProxies });
});

test.each([
  ['TOKEN_SECRET', 'short', 'must be at least 32 characters'],
  ['DATABASE_URL', 'mysql://user:password@localhost', 'must be a postgres:// URL'],
  ['PORT', 'http', 'must be an integer'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses or CIDR ranges'],
  ['APPLE_PRIVATE_KEY_FILE', 'missing.p8', 'must be the path of a readable .p8 private key'],
])('%s=%s is refused without quoting the value', (name, value, expectedMessage) => {
  expect(() => loadConfig({ ...env, [name]: value })).toThrow(
    new Error(`${name} ${expectedMessage}`),
  );
});

test.each(requiredNames.filter((name) => name.endsWith('_FILE')))(
  '%s with the wrong content is refused',
  (name) => {
    const filePath = writeFile('wrong.json', '{}');

    expect(() => loadConfig({ ...env, [name]: filePath })).toThrow(`${name} must be the path of`);
  },
);

test('credential files with a byte order mark and CRLF give the same config', () => {
  const saveAsOnWindows = (name: string, text: string) =>
    writeFile(name, `\uFEFF${text.replaceAll('\n', '\r\n')}`);
  const rootPem = new X509Certificate(readFileSync(env.APPLE_ROOT_CERTIFICATE_FILE)).toString();

  const config = loadConfig({
    ...env,
    APPLE_ROOT_CERTIFICATE_FILE: saveAsOnWindows('crlf.pem', rootPem),
    APPLE_PRIVATE_KEY_FILE: saveAsOnWindows(
      'crlf.p8',
      readFileSync(env.APPLE_PRIVATE_KEY_FILE, 'utf8'),
    ),
    GOOGLE_SERVICE_ACCOUNT_FILE: saveAsOnWindows(
      'crlf.json',
      readFileSync(env.GOOGLE_SERVICE_ACCOUNT_FILE, 'utf8'),
    ),
  });

  expect(config).toEqual(loadConfig(env));
});
