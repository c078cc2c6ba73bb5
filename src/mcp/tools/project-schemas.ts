import { z } from 'zod/v4';

import { projectInputSchema } from '@/domain/records/project';

import { namedRecordSchema } from './resolve-project';

const { name, description, category, tags, links } = projectInputSchema.shape;

/** The domain's rules without their defaults, so that an omitted field stays omitted. */
export const projectFields = {
  name: name.describe('The project’s name, at most 80 characters.'),
  description: description
    .unwrap()
    .optional()
    .describe('What the project is, at most 2,000 characters.'),
  category: category
    .unwrap()
    .optional()
    .describe('A short label, such as "SaaS", "API" or "Side project".'),
  tags: tags.unwrap().optional().describe('Labels of at most 40 characters each.'),
  links: links
    .unwrap()
    .optional()
    .describe('Web links, such as the repository or the production site.'),
};

export const projectResultSchema = namedRecordSchema.extend({
  description: z.string(),
  category: z.string(),
  tags: z.array(z.string()),
  links: z.array(z.object({ label: z.string(), url: z.string() })),
});
