import type { SearchEntry } from './search-entry';
import { createSearchIndex, querySearchIndex } from './search-index';

function createProject(name: string): SearchEntry {
  return { kind: 'project', id: name, name, category: '', logoUri: null };
}

function createCredential(name: string): SearchEntry {
  return { kind: 'credential', id: name, name, projectName: null, tags: [], aiAccess: true };
}

function searchNames(names: string[], query: string): string[] {
  const groups = querySearchIndex(createSearchIndex(names.map(createProject)), query);
  return groups.flatMap(({ entries }) => entries.map(({ name }) => name));
}

function searchKinds(entries: SearchEntry[], query: string): string[] {
  return querySearchIndex(createSearchIndex(entries), query).map(({ kind }) => kind);
}

describe('querySearchIndex', () => {
  test('ranks exact, then prefix, then substring matches', () => {
    expect(searchNames(['A rapid app', 'API gateway', 'Blog', 'API'], 'api')).toEqual([
      'API',
      'API gateway',
      'A rapid app',
    ]);
  });

  test('orders matches of equal rank by name', () => {
    expect(searchNames(['web c', 'Web B', 'web a'], 'web')).toEqual(['web a', 'Web B', 'web c']);
  });

  test.each([
    ['Café', 'CAFE'],
    ['Cafe', 'café'],
    ['Cafe\u0301', 'caf\u00e9'],
    ['Łódź', 'lodz'],
    ['Straße', 'STRASSE'],
    ['İstanbul', 'istanbul'],
    ['Проект', 'проект'],
    ['請求書', '請求'],
  ])('finds "%s" with "%s"', (name, query) => {
    expect(searchNames([name], query)).toEqual([name]);
  });

  test.each([
    ['%', '100%'],
    ['_', 'a_b'],
    ['.*', 'x.*'],
    ['\\', 'c\\d'],
  ])('treats "%s" literally', (query, expectedName) => {
    expect(searchNames(['100%', 'a_b', 'x.*', 'c\\d', 'axb'], query)).toEqual([expectedName]);
  });

  test('returns nothing for a blank query', () => {
    expect(searchNames(['Blog'], '  ')).toEqual([]);
  });

  test('orders groups by kind when their best matches tie', () => {
    const entries = [createCredential('Blog key'), createProject('Blog site')];

    expect(searchKinds(entries, 'blog')).toEqual(['project', 'credential']);
  });

  test('puts the group with the best match first', () => {
    const entries = [createProject('My blog'), createCredential('Blog')];

    expect(searchKinds(entries, 'blog')).toEqual(['credential', 'project']);
  });
});
