/** Converts a key such as `db.host` or `apiKey` to the variable key rule: `DB_HOST`, `API_KEY`. */
export function convertToVariableKey(key: string): string {
  return key
    .replace(/([a-z\d])([A-Z][a-z])|([a-z])([A-Z])/g, '$1$3_$2$4')
    .replace(/\W+/g, '_')
    .replace(/^\d/, '_$&')
    .toUpperCase();
}
