export const FREE_TIER_LIMITS = { projects: 2, credentials: 10 } as const;

export type FreeTierLimit = keyof typeof FREE_TIER_LIMITS;
