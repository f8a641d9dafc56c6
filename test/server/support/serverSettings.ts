import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createCertificateChain, generatePrivateKeyPem } from './certificateChain';

interface ServerSettings {
  env: Record<string, string> & { TOKEN_SECRET: string };
  /** Writes into the credentials directory, and returns the file's path. */
  writeFile: (name: string, content: string | Buffer) => string;
  removeFiles: () => void;
}

/** Creates a complete production environment, with credentials that no store knows. */
export function createServerSettings(databaseUrl: string): ServerSettings {
  const directory = mkdtempSync(path.join(tmpdir(), 'barline-credentials-'));
  const privateKey = generatePrivateKeyPem();
  const serviceAccount = { client_email: 'sync@barline.test', private_key: privateKey };

  function writeFile(name: string, content: string | Buffer): string {
    const filePath = path.join(directory, name);
    writeFileSync(filePath, content);
    return filePath;
  }

  return {
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      PRODUCT_ID: 'premium',
      APPLE_BUNDLE_ID: 'test.barline',
      APPLE_APP_ID: '1234',
      APPLE_ISSUER_ID: 'issuer-id',
      APPLE_KEY_ID: 'key-id',
      APPLE_PRIVATE_KEY_FILE: writeFile('apple.p8', privateKey),
      APPLE_ROOT_CERTIFICATE_FILE: writeFile('root.cer', createCertificateChain().rootCertificate),
      GOOGLE_PACKAGE_NAME: 'test.barline',
      GOOGLE_SERVICE_ACCOUNT_FILE: writeFile('google.json', JSON.stringify(serviceAccount)),
    },
    writeFile,
    removeFiles: () => rmSync(directory, { recursive: true }),
  };
}
