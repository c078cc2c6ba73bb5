/** A run of screens that one prompt unlocks. Null is every route that shows no credential. */
export type LockScope = 'credentials-tab' | 'projects-tab' | 'editor' | null;

/** A sheet stays in the scope that it covers, so editing does not lock the screen below. */
export function getLockScope(pathname: string, previousScope: LockScope): LockScope {
  const [, firstSegment, secondSegment] = pathname.split('/');
  if (firstSegment === 'credentials') return 'credentials-tab';
  if (firstSegment === 'projects' && secondSegment === 'credential') return 'projects-tab';
  if (firstSegment !== 'sheets') return null;
  return previousScope ?? (secondSegment === 'credential' ? 'editor' : null);
}
