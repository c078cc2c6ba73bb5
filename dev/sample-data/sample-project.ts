import type { PlanPeriod } from '@/domain/records/plan';
import type { ProjectInput } from '@/domain/records/project';

/** Services are catalog IDs, and dates are relative to today. */
export interface SampleProject {
  project: ProjectInput;
  currency: string;
  services: string[];
  plans: SamplePlan[];
  /** The amounts of a service's monthly usage bills, newest first. */
  usageBills: Record<string, number[]>;
  credentials: SampleCredential[];
  environments: Record<'production' | 'staging', SampleEnvironment>;
}

export interface SamplePlan {
  service: string;
  name: string;
  amountMinor: number;
  period: PlanPeriod;
  ageInDays: number;
}

export interface SampleCredential {
  name: string;
  service: string;
  tags: string[];
  expiresInDays?: number;
}

export interface SampleEnvironment {
  /** By group name. A `credential` names one of the project's credentials. */
  groups?: Record<string, { key: string; value?: string; credential?: string; service?: string }[]>;
  instances?: { name: string; service: string; region: string }[];
  connections?: { from: string; to: string; label?: string }[];
}
