import type { ScreenGuard } from '@/platform/screen/screen-guard';
import type { Unsubscribe } from '@/platform/unsubscribe';

export class FakeScreenGuard implements ScreenGuard {
  captureHoldCount = 0;
  awakeHoldCount = 0;

  preventCapture(): Unsubscribe {
    this.captureHoldCount += 1;
    return () => void (this.captureHoldCount -= 1);
  }

  keepAwake(): Unsubscribe {
    this.awakeHoldCount += 1;
    return () => void (this.awakeHoldCount -= 1);
  }
}
