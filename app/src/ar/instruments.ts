import { SECOND_MS } from '@train-times/core/time/instant';
import { makeAutoObservable, observableRef } from 'mobx';
import type { CameraReport } from '../platform/camera/types';

const POOR_COMPASS_DEG = 30;
/** No platform says that it has no compass: it just never gives a reading. */
const COMPASS_PATIENCE_MS = 3 * SECOND_MS;

/** How the camera and the compass are doing. */
export class Instruments {
  camera: CameraReport | null = null;
  compass: 'waiting' | 'reading' | 'missing' = 'waiting';
  needsCalibration = false;
  private patience: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor() {
    makeAutoObservable<this, 'patience'>(this, { camera: observableRef, patience: false });
  }

  /** Starts afresh, since the user may have changed their settings while they were away. */
  restart(): void {
    clearTimeout(this.patience);
    this.camera = null;
    this.compass = 'waiting';
    this.needsCalibration = false;
  }

  readonly takeCameraReport = (report: CameraReport): void => {
    this.camera = report;
    clearTimeout(this.patience);
    this.patience = setTimeout(() => this.giveUpWaiting(), COMPASS_PATIENCE_MS);
  };

  readonly takeCompassAccuracy = (degrees: number): void => {
    this.needsCalibration = degrees > POOR_COMPASS_DEG;
  };

  readonly noteCompassReading = (): void => {
    this.compass = 'reading';
  };

  private giveUpWaiting(): void {
    if (this.compass === 'waiting') this.compass = 'missing';
  }
}
