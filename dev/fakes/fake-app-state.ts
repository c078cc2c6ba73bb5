import type { AppState, AppStatus } from '@/platform/app-state/app-state';
import { createEmitter } from '@/platform/emitter';

export class FakeAppState implements AppState {
  private status: AppStatus = 'active';
  private readonly changes = createEmitter<AppStatus>();
  readonly subscribe = this.changes.subscribe;

  constructor(readonly reportsOverlaysAsBackground = false) {}

  getStatus(): AppStatus {
    return this.status;
  }

  setStatus(status: AppStatus): void {
    this.status = status;
    this.changes.emit(status);
  }
}
