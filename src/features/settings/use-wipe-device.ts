import type { WipeRequest } from '@/operations/wipe/wipe-device';
import { createRequiredContext } from '@/platform/required-context';

/** Stops every feature, erases the device, and starts the app again as a fresh install. */
export type WipeDevice = (request: WipeRequest) => Promise<void>;

export const [WipeDeviceContext, useWipeDevice] =
  createRequiredContext<WipeDevice>('WipeDeviceContext');
