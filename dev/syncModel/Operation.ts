import type { Folder } from '../../src/domain/folders/folder';
import type { Photo } from '../../src/domain/photos/photo';
import type { TestPhone } from '../testing/testPhone';
import type { LibraryModel } from './LibraryModel';
import type { ModelPhone } from './ModelPhone';

export interface OperationInput extends TestPhone {
  phone: ModelPhone;
  model: LibraryModel;
  /** What the phone showed just before the operation. */
  folders: Folder[];
  photos: Photo[];
  /** A seeded choice. With no options, it skips the operation. */
  chooseOne: <Option>(options: readonly Option[]) => Option;
}

export interface Operation {
  /** The relative frequency in a sequence. */
  weight: number;
  run: (input: OperationInput) => unknown;
}
