import type { RecordType } from './record-types';

export interface ParentReference {
  field: string;
  parentType: RecordType;
  /**
   * A record is hidden while a required parent is missing, and is deleted with it.
   * A missing optional parent reads as null.
   */
  isRequired: boolean;
}

export const PARENT_REFERENCES: Record<RecordType, readonly ParentReference[]> = {
  project: [],
  catalogService: [],
  projectService: [{ field: 'projectId', parentType: 'project', isRequired: true }],
  environment: [{ field: 'projectId', parentType: 'project', isRequired: true }],
  envGroup: [{ field: 'environmentId', parentType: 'environment', isRequired: true }],
  credential: [
    { field: 'projectId', parentType: 'project', isRequired: false },
    { field: 'projectServiceId', parentType: 'projectService', isRequired: false },
  ],
  credentialValue: [{ field: 'credentialId', parentType: 'credential', isRequired: true }],
  variable: [
    { field: 'envGroupId', parentType: 'envGroup', isRequired: true },
    { field: 'projectServiceId', parentType: 'projectService', isRequired: false },
    { field: 'credentialId', parentType: 'credential', isRequired: false },
  ],
  instance: [
    { field: 'environmentId', parentType: 'environment', isRequired: true },
    { field: 'projectServiceId', parentType: 'projectService', isRequired: false },
  ],
  connection: [
    { field: 'fromInstanceId', parentType: 'instance', isRequired: true },
    { field: 'toInstanceId', parentType: 'instance', isRequired: true },
  ],
  plan: [{ field: 'projectServiceId', parentType: 'projectService', isRequired: true }],
  payment: [
    { field: 'projectServiceId', parentType: 'projectService', isRequired: true },
    { field: 'planId', parentType: 'plan', isRequired: false },
  ],
};

export function listRequiredParents(type: RecordType): ParentReference[] {
  return PARENT_REFERENCES[type].filter(({ isRequired }) => isRequired);
}
