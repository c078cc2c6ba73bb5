import { findBuiltInService, listBuiltInServices, SERVICE_CATEGORIES } from './catalog';
import { listTemplateServices, PROJECT_TEMPLATES } from './project-templates';

const services = listBuiltInServices();

describe('built-in catalog', () => {
  test('has more than 400 services', () => {
    expect(services.length).toBeGreaterThan(400);
  });

  test('has no duplicate ID', () => {
    expect(new Set(services.map(({ id }) => id)).size).toBe(services.length);
  });

  test('has no duplicate name', () => {
    expect(new Set(services.map(({ name }) => name.toLowerCase())).size).toBe(services.length);
  });

  test('uses lower-case slugs as IDs', () => {
    expect(services.filter(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  test('uses exactly the nine categories', () => {
    expect(new Set(services.map(({ category }) => category))).toEqual(new Set(SERVICE_CATEGORIES));
  });

  test('is sorted by name', () => {
    const names = services.map(({ name }) => name);

    expect(names).toEqual([...names].sort(new Intl.Collator('en').compare));
  });

  test.each([
    ['aws', 'AWS'],
    ['aws-s3', 'Amazon S3'],
    ['azure', 'Microsoft Azure'],
    ['google-cloud', 'Google Cloud'],
    ['openai', 'OpenAI'],
    ['heroku', 'Heroku'],
    ['twilio', 'Twilio'],
    ['hetzner', 'Hetzner'],
    ['namecheap', 'Namecheap'],
  ])('resolves the ID %s to %s', (id, expectedName) => {
    expect(findBuiltInService(id)?.name).toBe(expectedName);
  });

  test('returns undefined for an unknown ID', () => {
    expect(findBuiltInService('constructor')).toBeUndefined();
  });
});

describe('project templates', () => {
  test.each(PROJECT_TEMPLATES)('$name refers only to built-in services', (template) => {
    expect(listTemplateServices(template).map(({ id }) => id)).toEqual(template.serviceIds);
  });
});
