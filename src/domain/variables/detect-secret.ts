import type { DotenvEntry } from '../dotenv/dotenv-entry';

/** Frameworks inline these into the client bundle. `PUBLIC_BUCKET_SECRET` is a server's setting. */
const PUBLIC_KEY_PREFIX = /^(?:(?:NEXT|NUXT|EXPO)_PUBLIC_|PUBLIC_(?!.*(?:SECRET|PASSW|PRIVATE)))/;
/** Secret anywhere in a key, as in `PGPASSWORD`. */
const SECRET_KEY_FRAGMENT =
  /SECRET|PASSWORD|PASSWD|PASSPHRASE|PASSCODE|TOKEN(?!S|IZ)|(?:API|ACCESS|AUTH)_TOKENS|CREDENTIAL|PRIVATE|WEBHOOK|CONNECTION_?STRING/;
/** Secret only at the end of a word, so that `KEYBOARD` and `AUTHOR` are not. */
const SECRET_KEY_WORD =
  /(?:KEYS?|PWD|PSWD?|(?<!BY|COM)PASS|(?:^|_|DB)PW|(?:^|_)(?:AUTH|AUTHORIZATION|BEARER|CREDS|DSN|HMAC|HOOK|JWT|PAT|PEPPER|PIN|PSK|SALT|SEED|SIGNATURE|SK|MNEMONIC))(?:_|\d*$)/;
/** A setting about a secret, such as `TOKEN_TTL` or `PRIVATE_KEY_PATH`. */
const SETTING_KEY_SUFFIX =
  /_(?:ALGORITHM|DAYS|DIR|DOMAIN|ENABLED|EXPIRATION|EXPIRES_IN|EXPIRY|FILE|HOST|ISSUER|LENGTH|LIFETIME|MINUTES|PATH|PORT|PROVIDER|REGION|ROUNDS|SECONDS|TIMEOUT|TTL)$|AUTH_URL$/;
const BOOLEAN_VALUE = /^(?:true|false)$/i;

/** Values that are secret under any key, a public one included. */
const CERTAIN_SECRET_VALUE =
  /PRIVATE KEY|:\/\/[^\s/:]{0,256}:[^\s@]{1,256}@|^(?:[sr]k[_-]|whsec_|gh[pousr]_|github_pat_|glpat-|xox[abprs]-|sb_secret_)/;
const LIKELY_SECRET_VALUE =
  /-----BEGIN |^bearer\s|^basic\s\S{8,}$|(?:password|passwd|pwd|secret|token|key|sig)["']?\s?[=:]\s?\S/i;
/** `user:password@host`, as in a proxy's or a database driver's address. */
const ADDRESS_WITH_PASSWORD = /^(?!mailto:)[^\s:@/]+:(?!\/\/)[^\s@]+@/;

const LONG_ALPHANUMERIC_RUN = /[A-Za-z0-9]{24}|[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-/i;
const TOKEN_CANDIDATE = /[^\s.:]{16,}/g;
const CHARACTER_CLASS_CHANGE = /[a-z](?=[A-Z\d])|[A-Z](?=\d)|\d(?=[A-Za-z])/g;
/** Hexadecimal and base64 average 0.45 changes per character; words stay near 0.1. */
const MIN_CLASS_CHANGES_PER_CHARACTER = 0.2;

/** Leaves out the separators of host names, paths and lists. */
const PASSWORD_SYMBOL = /[^\w\s.,:/\-\u0080-\uffff]/g;

function countClassChanges(text: string): number {
  return text.match(CHARACTER_CLASS_CHANGE)?.length ?? 0;
}

/** A URL or a template repeats a few symbols, where a password generator uses many different ones. */
function isGeneratedPassword(value: string): boolean {
  if (!/^\S{16,}$/.test(value)) return false;
  const symbolCount = new Set(value.match(PASSWORD_SYMBOL)).size;
  const changeCount = countClassChanges(value) + symbolCount;
  return symbolCount > 1 && changeCount / value.length >= MIN_CLASS_CHANGES_PER_CHARACTER;
}

function hasRandomToken(value: string): boolean {
  if (LONG_ALPHANUMERIC_RUN.test(value)) return true;
  return (value.match(TOKEN_CANDIDATE) ?? []).some(
    (candidate) =>
      countClassChanges(candidate) / candidate.length >= MIN_CLASS_CHANGES_PER_CHARACTER,
  );
}

function isSecretKey(key: string): boolean {
  const hasSecretTerm = SECRET_KEY_FRAGMENT.test(key) || SECRET_KEY_WORD.test(key);
  return hasSecretTerm && !SETTING_KEY_SUFFIX.test(key);
}

/** Prefers true: a false positive costs one switch, a false negative stores plaintext. */
export function isLikelySecret({ key, value }: DotenvEntry): boolean {
  if (PUBLIC_KEY_PREFIX.test(key)) return CERTAIN_SECRET_VALUE.test(value);
  if (BOOLEAN_VALUE.test(value)) return false;
  return (
    isSecretKey(key) ||
    CERTAIN_SECRET_VALUE.test(value) ||
    LIKELY_SECRET_VALUE.test(value) ||
    ADDRESS_WITH_PASSWORD.test(value) ||
    hasRandomToken(value) ||
    isGeneratedPassword(value)
  );
}

/** Like `isLikelySecret`, but false for an empty value, which has nothing to protect. */
export function hasSecretValue(entry: DotenvEntry): boolean {
  return entry.value !== '' && isLikelySecret(entry);
}
