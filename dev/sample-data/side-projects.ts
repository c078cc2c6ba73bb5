import type { SampleProject } from './sample-project';

export const transitApi: SampleProject = {
  project: { name: 'Transit API', description: 'Live departures for city buses', category: 'API' },
  currency: 'EUR',
  services: ['go', 'postgresql', 'hetzner', 'redis', 'github', 'grafana'],
  plans: [
    { service: 'hetzner', name: 'App server', amountMinor: 1490, period: 'month', ageInDays: 420 },
    {
      service: 'hetzner',
      name: 'Database server',
      amountMinor: 2350,
      period: 'month',
      ageInDays: 230,
    },
  ],
  usageBills: {},
  credentials: [{ name: 'Deploy token', service: 'github', tags: ['ci'], expiresInDays: -3 }],
  environments: {
    production: {
      groups: {
        app: [
          { key: 'PORT', value: '8080' },
          { key: 'REDIS_HOST', value: 'cache.internal', service: 'redis' },
          { key: 'GITHUB_TOKEN', credential: 'Deploy token', service: 'github' },
        ],
      },
      instances: [
        { name: 'api', service: 'hetzner', region: 'fsn1' },
        { name: 'timetables', service: 'postgresql', region: 'fsn1' },
      ],
      connections: [{ from: 'api', to: 'timetables', label: 'SQL' }],
    },
    staging: {},
  },
};

export const recipeBot: SampleProject = {
  project: { name: 'Recipe Bot', description: 'Dinner ideas by chat', category: 'Side project' },
  currency: 'USD',
  services: ['claude', 'fly-io', 'redis'],
  plans: [
    { service: 'fly-io', name: 'Machine', amountMinor: 500, period: 'month', ageInDays: 200 },
  ],
  usageBills: { claude: [2000, 3140, 1875, 2460, 1220, 930] },
  credentials: [{ name: 'Claude API key', service: 'claude', tags: ['production'] }],
  environments: {
    production: {
      groups: {
        app: [{ key: 'ANTHROPIC_API_KEY', credential: 'Claude API key', service: 'claude' }],
      },
    },
    staging: {},
  },
};

export const portfolio: SampleProject = {
  project: { name: 'Portfolio', category: 'Website' },
  currency: 'USD',
  services: ['cloudflare', 'github'],
  plans: [
    { service: 'cloudflare', name: 'Domain', amountMinor: 1200, period: 'year', ageInDays: 600 },
  ],
  usageBills: {},
  credentials: [
    { name: 'DNS API token', service: 'cloudflare', tags: ['production'], expiresInDays: 5 },
  ],
  environments: {
    production: {
      groups: {
        dns: [{ key: 'CLOUDFLARE_API_TOKEN', credential: 'DNS API token', service: 'cloudflare' }],
      },
    },
    staging: {},
  },
};
