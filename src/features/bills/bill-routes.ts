import type { Href } from 'expo-router';

export type ImportBillParams = {
  projectServiceId?: string;
  /** Limits the choice of service. */
  projectId?: string;
};

export function getImportBillRoute(params: ImportBillParams = {}): Href {
  return { pathname: '/sheets/import-bill', params };
}
