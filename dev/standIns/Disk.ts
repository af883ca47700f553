import type { DeviceStateStore } from './deviceState';
import type { FileEntry, StorageTable, TableChange } from './deviceStorage';

const SYSTEM_DIRECTORIES = ['Documents', 'Caches', 'tmp'];

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The app's private storage, addressed by absolute path, with the errors of a real file system. */
export class Disk {
  constructor(
    readonly storageRoot: string,
    private readonly table: StorageTable<FileEntry>,
    private readonly state: DeviceStateStore,
  ) {}

  findEntry(path: string): FileEntry | undefined {
    if (!path.startsWith(`${this.storageRoot}/`)) {
      return undefined;
    }
    const key = this.toKey(path);
    return SYSTEM_DIRECTORIES.includes(key) ? 'directory' : this.table.entries.get(key);
  }

  /** Returns the stored array, which the caller must not change. */
  readFile(path: string): Uint8Array {
    const entry = this.findEntry(path);
    if (entry === undefined || entry === 'directory') {
      throw new Error(`ENOENT: no file at path=${path}`);
    }
    return entry;
  }

  /** Returns every entry below `directory`, keyed by its path relative to `directory`. */
  listDescendants(directory: string): [string, FileEntry][] {
    this.assertDirectory(directory);
    const prefix = `${this.toKey(directory)}/`;
    return [...this.table.entries]
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, entry]) => [key.slice(prefix.length), entry]);
  }

  async createDirectory(path: string): Promise<void> {
    if (this.findEntry(path) === 'directory') {
      return;
    }
    this.assertAbsent(path);
    const key = this.toKey(path);
    await this.createDirectory(getParentPath(path));
    await this.table.applyChanges([[key, 'directory']]);
  }

  /** On a full disk, stores the first half of `bytes` and rejects. */
  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.assertWritable(path);
    const { isDiskFull } = this.state.getState();
    const storedBytes = isDiskFull ? bytes.subarray(0, Math.floor(bytes.length / 2)) : bytes;
    await this.table.applyChanges([[this.toKey(path), new Uint8Array(storedBytes)]]);
    if (storedBytes.length < bytes.length) {
      throw createDiskFullError(path);
    }
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.assertAbsent(targetPath);
    this.assertWritable(targetPath);
    await this.table.applyChanges([
      [this.toKey(targetPath), this.readFile(sourcePath)],
      [this.toKey(sourcePath), undefined],
    ]);
  }

  async deletePath(path: string): Promise<void> {
    const key = this.toKey(path);
    const descendants = this.findEntry(path) === 'directory' ? this.listDescendants(path) : [];
    await this.table.applyChanges([
      [key, undefined],
      ...descendants.map(([name]): TableChange<FileEntry> => [`${key}/${name}`, undefined]),
    ]);
  }

  assertAbsent(path: string): void {
    if (this.findEntry(path) !== undefined) {
      throw new Error(`EEXIST: path=${path} already exists`);
    }
  }

  assertWritable(path: string): void {
    this.assertDirectory(getParentPath(path));
    if (this.findEntry(path) === 'directory') {
      throw new Error(`EISDIR: path=${path} is a directory`);
    }
  }

  private assertDirectory(path: string): void {
    if (this.findEntry(path) !== 'directory') {
      throw new Error(`ENOENT: no directory at path=${path}`);
    }
  }

  private toKey(path: string): string {
    const key = path.slice(this.storageRoot.length + 1);
    const isNormalized = key.split('/').every((segment) => !['', '.', '..'].includes(segment));
    if (!path.startsWith(`${this.storageRoot}/`) || !isNormalized) {
      throw new Error(`EACCES: path=${path} is not a normalized path below ${this.storageRoot}`);
    }
    return key;
  }
}

export function createDiskFullError(path: string): Error {
  return new Error(`ENOSPC: no space left on device, path=${path}`);
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
