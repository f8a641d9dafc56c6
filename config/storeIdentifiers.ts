interface IdentifierFormat {
  pattern: RegExp;
  description: string;
}

export type Environment = Readonly<Record<string, string | undefined>>;

const SINGLE_WORD = { pattern: /^\S+$/, description: 'a value without spaces' };
const HTTPS_URL = { pattern: /^https:\/\/\S+$/, description: 'an https:// URL' };
const REVERSE_DNS = { pattern: /^[\w-]+(\.[\w-]+)+$/, description: 'a reverse-DNS name' };
const ADMOB_APP_ID = { pattern: /^ca-app-pub-\d+~\d+$/, description: 'an app id, ca-app-pub-N~N' };
const ADMOB_UNIT_ID = {
  pattern: /^ca-app-pub-\d+\/\d+$/,
  description: 'a unit id, ca-app-pub-N/N',
};

/** The environment variables that a store build needs. .env.example describes each. */
export const STORE_IDENTIFIERS: Record<string, IdentifierFormat> = {
  EAS_PROJECT_ID: SINGLE_WORD,
  APPLE_BUNDLE_ID: REVERSE_DNS,
  GOOGLE_PACKAGE_NAME: REVERSE_DNS,
  EXPO_PUBLIC_UNLOCK_PRODUCT_ID: SINGLE_WORD,
  ADMOB_IOS_APP_ID: ADMOB_APP_ID,
  ADMOB_ANDROID_APP_ID: ADMOB_APP_ID,
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: ADMOB_UNIT_ID,
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: ADMOB_UNIT_ID,
  EXPO_PUBLIC_SENTRY_DSN: HTTPS_URL,
  SENTRY_ORG: SINGLE_WORD,
  SENTRY_PROJECT: SINGLE_WORD,
  SENTRY_AUTH_TOKEN: SINGLE_WORD,
  EXPO_PUBLIC_SYNC_URL: HTTPS_URL,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: HTTPS_URL,
};

/** Throws one error that names every missing or malformed identifier, and prints no value. */
export function assertStoreIdentifiers(environment: Environment): void {
  const problems = Object.entries(STORE_IDENTIFIERS).flatMap(([name, format]) => {
    const value = environment[name];
    if (!value) return [`- ${name} is not set`];
    return format.pattern.test(value) ? [] : [`- ${name} must be ${format.description}`];
  });
  if (problems.length > 0) {
    throw new Error(['A store build needs every value in .env.example:', ...problems].join('\n'));
  }
}
