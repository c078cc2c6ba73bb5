import { findBuiltInService, type CatalogService } from './catalog';

export const PROJECT_TEMPLATE_IDS = ['saas-starter', 'e-commerce', 'quick-mvp'] as const;

export type ProjectTemplateId = (typeof PROJECT_TEMPLATE_IDS)[number];

export interface ProjectTemplate {
  id: ProjectTemplateId;
  name: string;
  description: string;
  /** The category that a project created from this template starts with. */
  projectCategory: string;
  serviceIds: readonly string[];
}

export const PROJECT_TEMPLATES: readonly ProjectTemplate[] = [
  {
    id: 'saas-starter',
    name: 'SaaS Starter',
    description: 'A web app with sign-in, subscriptions, email and error tracking.',
    projectCategory: 'SaaS',
    serviceIds: ['nextjs', 'vercel', 'postgresql', 'clerk', 'stripe', 'resend', 'sentry'],
  },
  {
    id: 'e-commerce',
    name: 'E-Commerce',
    description: 'A storefront with checkout, product search, images and marketing email.',
    projectCategory: 'E-Commerce',
    serviceIds: ['nextjs', 'vercel', 'shopify', 'stripe', 'algolia', 'cloudinary', 'mailchimp'],
  },
  {
    id: 'quick-mvp',
    name: 'Quick MVP',
    description: 'Just enough to ship: a front end, a hosted backend and analytics.',
    projectCategory: 'Side project',
    serviceIds: ['react', 'netlify', 'supabase', 'posthog'],
  },
];

export function findProjectTemplate(id: string): ProjectTemplate | undefined {
  return PROJECT_TEMPLATES.find((template) => template.id === id);
}

export function listTemplateServices(template: ProjectTemplate): CatalogService[] {
  return template.serviceIds.flatMap((serviceId) => findBuiltInService(serviceId) ?? []);
}
