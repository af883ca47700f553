const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*\p{Cc}]/gu;
const RESERVED_DEVICE_NAME = /^(con|prn|aux|nul|com[1-9]|lpt[1-9])(\.|$)/i;
const FILE_EXTENSION = /\.[^.]*$/;

// File systems allow 255 bytes. The rest is for a number and an extension.
const MAX_NAME_BYTES = 240;

function truncateName(name: string): string {
  const encoder = new TextEncoder();
  const characters = Array.from(name);
  while (encoder.encode(characters.join('')).length > MAX_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('');
}

/** Returns a file or directory name that is valid on Windows, which has the strictest rules. */
export function sanitizeName(name: string): string {
  const safeName = truncateName(name.replace(FORBIDDEN_CHARACTERS, '_')).replace(/[. ]+$/, '');
  return safeName === '' || RESERVED_DEVICE_NAME.test(safeName) ? `_${safeName}` : safeName;
}

/** Gives the children of one directory safe names that differ even when case is ignored. */
interface NameAllocator {
  allocateDirectoryName: (name: string) => string;
  allocateFileName: (name: string) => string;
}

export function createNameAllocator(): NameAllocator {
  const usedKeys = new Set<string>();
  const lastCopyNumbers = new Map<string, number>();

  function allocateName(stem: string, extension: string): string {
    // No safe name has a slash, so the directory "a.b" and the file "a.b" are numbered apart.
    const counterKey = `${stem}/${extension}`;
    let copyNumber = lastCopyNumbers.get(counterKey) ?? 1;
    let name = `${stem}${extension}`;
    while (usedKeys.has(name.toLowerCase())) {
      copyNumber += 1;
      name = `${stem} (${copyNumber})${extension}`;
    }
    lastCopyNumbers.set(counterKey, copyNumber);
    usedKeys.add(name.toLowerCase());
    return name;
  }

  return {
    allocateDirectoryName: (name) => allocateName(sanitizeName(name), ''),
    allocateFileName(name) {
      const safeName = sanitizeName(name);
      const stem = safeName.replace(FILE_EXTENSION, '');
      return allocateName(stem, safeName.slice(stem.length));
    },
  };
}
