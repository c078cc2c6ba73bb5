import type { z } from 'zod/v4';

import { customServiceSchema } from './catalog-service';
import { connectionSchema } from './connection';
import { credentialDataSchema } from './credential';
import { credentialValueSchema } from './credential-value';
import { envGroupDataSchema } from './env-group';
import { environmentDataSchema } from './environment';
import type { RecordMetadata } from './fields';
import { instanceSchema } from './instance';
import { paymentSchema } from './payment';
import { planSchema } from './plan';
import { projectDataSchema } from './project';
import { projectServiceDataSchema } from './project-service';
import { variableSchema } from './variable';

/** The synced record types, each after all of its parents. */
export const RECORD_TYPES = [
  'project',
  'catalogService',
  'projectService',
  'environment',
  'envGroup',
  'credential',
  'credentialValue',
  'variable',
  'instance',
  'connection',
  'plan',
  'payment',
] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

export const RECORD_SCHEMAS = {
  project: projectDataSchema,
  catalogService: customServiceSchema,
  projectService: projectServiceDataSchema,
  environment: environmentDataSchema,
  envGroup: envGroupDataSchema,
  credential: credentialDataSchema,
  credentialValue: credentialValueSchema,
  variable: variableSchema,
  instance: instanceSchema,
  connection: connectionSchema,
  plan: planSchema,
  payment: paymentSchema,
} satisfies Record<RecordType, z.ZodObject>;

export type RecordInput<Type extends RecordType> = z.input<(typeof RECORD_SCHEMAS)[Type]>;
export type RecordData<Type extends RecordType> = z.output<(typeof RECORD_SCHEMAS)[Type]>;
export type SavedRecord<Type extends RecordType> = RecordData<Type> & RecordMetadata;

/** The noun that the user sees for each type. */
export const RECORD_LABELS: Record<RecordType, string> = {
  project: 'project',
  catalogService: 'custom service',
  projectService: 'service',
  environment: 'environment',
  envGroup: 'group',
  credential: 'credential',
  credentialValue: 'credential value',
  variable: 'variable',
  instance: 'instance',
  connection: 'connection',
  plan: 'plan',
  payment: 'payment',
};
