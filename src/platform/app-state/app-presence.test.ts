import { FakeAppState } from '../../../dev/fakes/fake-app-state';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { createAppPresence, OVERLAY_TIMEOUT_MS } from './app-presence';

function createFixture(reportsOverlaysAsBackground: boolean) {
  const appState = new FakeAppState(reportsOverlaysAsBackground);
  const clock = new FakeClock();
  const presence = createAppPresence(appState, clock);
  const changes: boolean[] = [];
  presence.subscribe((isPresent) => changes.push(isPresent));
  return { appState, clock, presence, changes };
}

test('reports leaving and returning', () => {
  const { appState, changes } = createFixture(false);
  appState.setStatus('background');
  appState.setStatus('active');
  expect(changes).toEqual([false, true]);
});

test('ignores the inactive state of an iOS prompt', () => {
  const { appState, changes } = createFixture(false);
  appState.setStatus('inactive');
  appState.setStatus('active');
  expect(changes).toEqual([]);
});

test('reports leaving during an overlay on iOS', async () => {
  const { appState, presence, changes } = createFixture(false);
  await presence.runWithOverlay(async () => appState.setStatus('background'));
  expect(changes).toEqual([false]);
});

test('ignores the background state of an Android overlay', async () => {
  const { appState, presence, changes } = createFixture(true);
  await presence.runWithOverlay(async () => appState.setStatus('background'));
  appState.setStatus('active');
  expect(changes).toEqual([]);
});

test('reports leaving when an Android overlay outlasts the timeout', async () => {
  const { appState, clock, presence, changes } = createFixture(true);
  await presence.runWithOverlay(async () => appState.setStatus('background'));
  clock.advance(OVERLAY_TIMEOUT_MS + 1);
  appState.setStatus('active');
  expect(changes).toEqual([false, true]);
});
