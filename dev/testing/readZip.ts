import { runFileTool } from './runFileTool';

// These read an archive with Info-ZIP's unzip, which shares no code with the archiver.

/** Throws on an error or a warning. */
export function checkZip(bytes: Uint8Array): string {
  return runFileTool(bytes, 'unzip', (path) => ['-t', path]).toString();
}

/** Returns the sorted entry names. A directory's name ends with a slash. */
export function listZipEntries(bytes: Uint8Array): string[] {
  const names = runFileTool(bytes, 'unzip', (path) => ['-Z1', path]).toString();
  return names.trimEnd().split('\n').sort();
}

export function readZipEntry(bytes: Uint8Array, entryName: string): Buffer {
  return runFileTool(bytes, 'unzip', (path) => ['-p', path, entryName]);
}
