import { noop } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AppError } from '../../src/domain/AppError';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { startApp } from '../../src/services/startApp';
import { waitForCaptureQueue } from '../testing/captureTestPhoto';
import { createTestDevice } from '../testing/createTestDevice';
import type { TestPhone } from '../testing/testPhone';
import { FaultInjector } from './FaultInjector';
import type { PlacementLog } from './PlacementLog';
import { PlacementObserver } from './PlacementObserver';
import { UploadInterceptor } from './UploadInterceptor';

const TINY_SCENE = new Uint8Array(readFileSync(path.join(__dirname, 'tiny-scene.jpg')));

/** A phone that runs the real app, sync engine included, and that a fault can kill at any time. */
export class ModelPhone {
  readonly device = createTestDevice({ cameraScene: TINY_SCENE, isInForeground: false });
  readonly faults = new FaultInjector(() => this.killApp());
  readonly uploads = new UploadInterceptor();
  readonly placements: PlacementObserver;
  private appStart: Promise<ServiceContext> | null = null;
  private onKill = noop;

  constructor(
    readonly name: string,
    readonly email: string,
    placementLog: PlacementLog,
  ) {
    this.placements = new PlacementObserver(placementLog, name);
  }

  killApp(): void {
    this.device.killApp();
    this.appStart = null;
    this.onKill();
  }

  /**
   * Launches the app if it is not running, then runs `action` until it ends or the app is killed.
   * Resolves to the outcome. An `AppError` is a message to the user, not a failure of the test.
   */
  async runAction(action: (phone: TestPhone) => Promise<unknown>): Promise<string> {
    const kill = new Promise<string>((resolve) => {
      this.onKill = () => resolve('killed');
    });
    try {
      return await Promise.race([
        this.launchApp()
          .then(action)
          .then(() => 'done'),
        kill,
      ]);
    } catch (error) {
      if (error instanceof AppError) {
        return error.code;
      }
      throw error;
    }
  }

  async launchApp(): Promise<TestPhone> {
    if (this.appStart === null) {
      const observedPlatform = this.placements.wrapPlatform(this.device.relaunchApp());
      const platform = this.faults.wrapPlatform(this.uploads.wrapPlatform(observedPlatform));
      // Deferred, because a kill at the first statement must clear this assignment, not precede it.
      this.appStart = Promise.resolve(platform).then(startApp);
    }
    const phone = { device: this.device, context: await this.appStart };
    await waitForCaptureQueue(phone.context);
    return phone;
  }
}
