import type { Database } from 'sql.js';

import type { BackgroundTask } from '../../src/platform/BackgroundTasks';
import type { AppProcess } from './appProcess';
import type { DeviceHost } from './DeviceHost';
import type { DeviceRecords } from './deviceRecords';
import type { DeviceStateStore } from './deviceState';
import type { DeviceStorage } from './deviceStorage';
import type { Disk } from './Disk';

/** What the stand-ins of one process share. */
export interface StandInContext extends AppProcess {
  host: DeviceHost;
  state: DeviceStateStore;
  storage: DeviceStorage;
  records: DeviceRecords;
  disk: Disk;
  /** Resolves to the same database for every process of a device. */
  getDatabase: () => Promise<Database>;
  initialUrl: string | null;
  urlListeners: Set<(url: string) => void>;
  backgroundTasks: Set<BackgroundTask>;
}
