import { createEmitter } from '@/platform/emitter';

import { openEventStream } from './event-stream';
import type { EventSocket } from './sync-api';

test('closes a socket that finishes connecting after the stream was stopped', () => {
  const emitters = { message: createEmitter(), close: createEmitter() };
  let isOpen = false;
  const socket: EventSocket = {
    addEventListener: (type, listener) => void emitters[type].subscribe(listener),
    close: () => void (isOpen = false),
  };
  const stopStream = openEventStream({ openEventSocket: () => socket }, 'token', jest.fn());

  stopStream();
  isOpen = true;
  emitters.message.emit();

  expect(isOpen).toBe(false);
});
