import { listBuiltInServices } from './catalog';
import {
  createCatalogIndex,
  findServiceByName,
  listNearMatches,
  searchCatalog,
} from './search-catalog';

const index = createCatalogIndex(listBuiltInServices());

describe('searchCatalog', () => {
  test.each([
    ['postgres', 'postgresql'],
    ['k8s', 'kubernetes'],
    ['next js', 'nextjs'],
    ['  VERCEL ', 'vercel'],
    ['c#', 'csharp'],
    ['c', 'c'],
    ['go', 'go'],
    ['s3', 'aws-s3'],
  ])('ranks the best match of "%s" first', (query, expectedId) => {
    expect(searchCatalog(index, query)[0]?.id).toBe(expectedId);
  });

  test('ranks an exact alias before a substring of a name', () => {
    expect(searchCatalog(index, 'gpt').map(({ id }) => id)).toEqual(['openai', 'chatgpt']);
  });

  test('returns every service for a blank query', () => {
    expect(searchCatalog(index, ' ')).toEqual(listBuiltInServices());
  });

  test('restricts matches to a category', () => {
    expect(searchCatalog(index, 'amazon', 'vps').map(({ id }) => id)).toEqual(['aws-lightsail']);
  });
});

describe('findServiceByName', () => {
  test('resolves an alias', () => {
    expect(findServiceByName(index, 'Postgres')?.id).toBe('postgresql');
  });

  test('does not resolve a partial name', () => {
    expect(findServiceByName(index, 'Verc')).toBeUndefined();
  });

  test('does not choose among services that share an alias', () => {
    expect(findServiceByName(index, 'email')).toBeUndefined();
  });
});

describe('listNearMatches', () => {
  test('suggests the service for a misspelled name', () => {
    expect(listNearMatches(index, 'Supabsae')[0]?.id).toBe('supabase');
  });

  test('returns at most five services', () => {
    expect(listNearMatches(index, 'amazon')).toHaveLength(5);
  });

  test('suggests nothing for an unrelated name', () => {
    expect(listNearMatches(index, 'zzzzqqqq')).toEqual([]);
  });
});
