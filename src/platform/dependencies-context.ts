import type { AppDependencies } from './app-dependencies';
import { createRequiredContext } from './required-context';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');
