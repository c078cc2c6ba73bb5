import { usePathname } from 'expo-router';
import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { useSettings } from '@/db/use-settings';
import { useOnAppLeave } from '@/platform/app-state/use-on-app-leave';
import { useDependencies } from '@/platform/dependencies-context';

import { LockContext } from './lock-context';
import { getLockScope, type LockScope } from './lock-scope';
import { createLockStore } from './lock-store';

/** Locks when the user leaves the app or the unlocked screens. Mount it inside the router. */
export function LockProvider({ children }: { children: ReactNode }) {
  const { authentication } = useDependencies();
  const [store] = useState(() => createLockStore(authentication));
  const settings = useSettings();
  const pathname = usePathname();
  const scopeRef = useRef<LockScope>(null);

  useLayoutEffect(() => {
    const previousScope = scopeRef.current;
    scopeRef.current = getLockScope(pathname, previousScope);
    if (previousScope !== null && previousScope !== scopeRef.current) store.getState().lock();
  }, [pathname, store]);

  useOnAppLeave(() => store.getState().lock());

  const value = useMemo(() => ({ store, settings }), [store, settings]);
  return <LockContext value={value}>{children}</LockContext>;
}
