import type { Device } from '../standIns/createDevice';

/** The test devices that have been created since the last test ended. */
export const runningDevices: Device[] = [];
