import { createAppPresence } from '@/platform/app-state/app-presence';

import { FakeAppState } from '../dev/fakes/fake-app-state';
import { FakeClock } from './fakes/fake-clock';

/** The presence of a user who stays in the app. */
export function createTestPresence() {
  return createAppPresence(new FakeAppState(), new FakeClock());
}
