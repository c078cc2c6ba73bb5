import type { Clock } from '@/platform/clock/clock';

export class FakeClock implements Clock {
  /** Starts at local noon on 2027-01-11, so "today" is the same in every time zone. */
  constructor(private instant = new Date(2027, 0, 11, 12).getTime()) {}

  now(): number {
    return this.instant;
  }

  advance(durationMs: number): void {
    this.instant += durationMs;
  }
}
