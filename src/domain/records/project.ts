import { z } from 'zod/v4';

import {
  createNameSchema,
  createOptionalTextSchema,
  createTextSchema,
  instantSchema,
  tagsSchema,
  type RecordMetadata,
} from './fields';

const MAX_URL_LENGTH = 2048;
const URL_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;
const WEB_URL = /^https?:\/\/[^\s/?#:@][^\s]*$/i;

/** Accepts only http and https, and reads `example.com` as `https://example.com`. */
export const linkUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .transform((url) => (URL_SCHEME.test(url) ? url : `https://${url}`))
  .pipe(
    z
      .string()
      .regex(WEB_URL, 'Enter a web address, such as example.com.')
      .max(MAX_URL_LENGTH, 'This address is too long.'),
  );

const projectLinkSchema = z.object({ label: createTextSchema(80), url: linkUrlSchema });

export const logoUriSchema = z.string().regex(/^logos\/[0-9a-f]{64}\.(png|jpg|webp)$/);

export const projectInputSchema = z.object({
  name: createNameSchema(),
  description: createTextSchema(2000).default(''),
  category: createTextSchema(40).default(''),
  tags: tagsSchema,
  logoUri: logoUriSchema.nullable().default(null),
  links: z.array(projectLinkSchema).max(30, 'Use at most 30 links.').default([]),
  templateId: createOptionalTextSchema(40),
});

export const projectDataSchema = projectInputSchema.extend({ createdAt: instantSchema });

export type ProjectLink = z.output<typeof projectLinkSchema>;
export type ProjectInput = z.input<typeof projectInputSchema>;
export type Project = z.output<typeof projectDataSchema> & RecordMetadata;
