import type { SampleProject } from './sample-project';

export const invoicely: SampleProject = {
  project: {
    name: 'Invoicely',
    description: 'Invoices for freelancers',
    category: 'SaaS',
    tags: ['b2b', 'launched'],
    links: [
      { label: 'Website', url: 'https://invoicely.example.com' },
      { label: 'Status page', url: 'https://status.invoicely.example.com' },
    ],
  },
  currency: 'USD',
  services: [
    'nextjs',
    'vercel',
    'supabase',
    'stripe',
    'sentry',
    'cloudflare',
    'resend',
    'redis',
    'go',
  ],
  plans: [
    { service: 'vercel', name: 'Pro', amountMinor: 2000, period: 'month', ageInDays: 362 },
    { service: 'supabase', name: 'Pro', amountMinor: 2500, period: 'month', ageInDays: 351 },
    { service: 'supabase', name: 'Compute', amountMinor: 1000, period: 'month', ageInDays: 140 },
    { service: 'sentry', name: 'Team', amountMinor: 2600, period: 'month', ageInDays: 276 },
    { service: 'resend', name: 'Pro', amountMinor: 2000, period: 'month', ageInDays: 97 },
    { service: 'cloudflare', name: 'Domain', amountMinor: 1200, period: 'year', ageInDays: 344 },
  ],
  usageBills: { redis: [840, 790, 615, 580] },
  credentials: [
    { name: 'Stripe secret key', service: 'stripe', tags: ['production', 'billing'] },
    { name: 'Stripe test key', service: 'stripe', tags: ['staging', 'billing'] },
    { name: 'Service role key', service: 'supabase', tags: ['production'] },
    { name: 'Sentry auth token', service: 'sentry', tags: ['ci'], expiresInDays: 140 },
    { name: 'Resend API key', service: 'resend', tags: ['production'] },
  ],
  environments: {
    production: {
      groups: {
        app: [
          { key: 'APP_NAME', value: 'Invoicely Cloud' },
          { key: 'NEXT_PUBLIC_APP_URL', value: 'https://invoicely.example.com', service: 'vercel' },
          { key: 'LOG_LEVEL', value: 'warn' },
          { key: 'RESEND_API_KEY', credential: 'Resend API key', service: 'resend' },
          { key: 'SENTRY_AUTH_TOKEN', credential: 'Sentry auth token', service: 'sentry' },
        ],
        database: [
          { key: 'SUPABASE_URL', value: 'https://db.invoicely.example.com', service: 'supabase' },
          { key: 'SUPABASE_SERVICE_ROLE_KEY', credential: 'Service role key', service: 'supabase' },
        ],
        payments: [
          { key: 'STRIPE_SECRET_KEY', credential: 'Stripe secret key', service: 'stripe' },
          { key: 'STRIPE_CURRENCY', value: 'usd', service: 'stripe' },
        ],
      },
      instances: [
        { name: 'edge', service: 'cloudflare', region: 'global' },
        { name: 'web', service: 'vercel', region: 'iad1' },
        { name: 'api', service: 'go', region: 'iad1' },
        { name: 'db-primary', service: 'supabase', region: 'us-east-1' },
        { name: 'cache', service: 'redis', region: 'us-east-1' },
      ],
      connections: [
        { from: 'edge', to: 'web', label: 'HTTPS' },
        { from: 'web', to: 'api' },
        { from: 'api', to: 'db-primary', label: 'SQL' },
        { from: 'api', to: 'cache' },
      ],
    },
    staging: {
      groups: {
        app: [
          { key: 'APP_NAME', value: 'Invoicely Staging' },
          { key: 'NEXT_PUBLIC_APP_URL', value: 'https://staging.invoicely.example.com' },
          { key: 'LOG_LEVEL', value: 'debug' },
        ],
        database: [{ key: 'SUPABASE_URL', value: 'https://db.staging.invoicely.example.com' }],
        payments: [
          { key: 'STRIPE_SECRET_KEY', credential: 'Stripe test key', service: 'stripe' },
          { key: 'STRIPE_CURRENCY', value: 'usd', service: 'stripe' },
        ],
      },
      instances: [
        { name: 'web', service: 'vercel', region: 'iad1' },
        { name: 'api', service: 'go', region: 'iad1' },
        { name: 'db-branch', service: 'supabase', region: 'us-east-1' },
      ],
      connections: [
        { from: 'web', to: 'api' },
        { from: 'api', to: 'db-branch' },
      ],
    },
  },
};
