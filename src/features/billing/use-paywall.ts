import { router } from 'expo-router';

import { useDatabase } from '@/db/database-context';
import { getSettings } from '@/db/repositories/settings';
import { FreeTierLimitError } from '@/domain/errors';
import type { FreeTierLimit } from '@/domain/free-tier';

import { usePaywallClosures } from './billing-provider';

export type PaywallReason = FreeTierLimit | 'assistant';

export type PaywallOutcome<Result> = { isCompleted: true; result: Result } | { isCompleted: false };

export function usePaywall() {
  const database = useDatabase();
  const paywallClosures = usePaywallClosures();

  async function hasPro(): Promise<boolean> {
    return (await getSettings(database)).entitlement === 'pro';
  }

  /** Resolves to true for a Pro user. Anyone else sees the paywall first. */
  async function requirePro(reason: PaywallReason = 'assistant'): Promise<boolean> {
    if (await hasPro()) return true;
    await new Promise<void>((resolve) => {
      const unsubscribe = paywallClosures.subscribe(() => {
        unsubscribe();
        resolve();
      });
      router.push({ pathname: '/sheets/paywall', params: { reason } });
    });
    return hasPro();
  }

  /** Runs `action`. At a free limit, shows the paywall and runs it again after a purchase. */
  async function runWithPaywall<Result>(
    action: () => Promise<Result>,
  ): Promise<PaywallOutcome<Result>> {
    try {
      return { isCompleted: true, result: await action() };
    } catch (error) {
      if (!(error instanceof FreeTierLimitError)) throw error;
      if (!(await requirePro(error.limit))) return { isCompleted: false };
      return { isCompleted: true, result: await action() };
    }
  }

  return { requirePro, runWithPaywall };
}
