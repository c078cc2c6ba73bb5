import type { CatalogService } from '../catalog/catalog';
import { findServiceByName, type CatalogIndex } from '../catalog/search-catalog';

/** A framework's prefix for client variables, which does not name the service that issued them. */
const CLIENT_PREFIX = /^(?:(?:NEXT_|NUXT_|EXPO_)?PUBLIC|VITE|REACT_APP)_/;
const MAX_NAME_WORD_COUNT = 3;

/** Returns the service whose name or alias is the longest run of leading words of `key`. */
export function findKeyService(index: CatalogIndex, key: string): CatalogService | undefined {
  const words = key.replace(CLIENT_PREFIX, '').split('_');
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    const service = findServiceByName(index, words.slice(0, wordCount).join(''));
    if (service) return service;
  }
  return undefined;
}
