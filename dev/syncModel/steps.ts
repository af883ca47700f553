import { isPlainObject } from 'es-toolkit';
import { type Arbitrary, array, constant, nat, oneof, record } from 'fast-check';

import { listFolders, listPhotos, type TestPhone } from '../testing/testPhone';
import { DEVICE_OPERATIONS } from './deviceOperations';
import type { LibraryModel } from './LibraryModel';
import { LIBRARY_OPERATIONS } from './libraryOperations';
import type { ModelPhone } from './ModelPhone';
import type { OperationInput } from './Operation';
import { SCENARIO_OPERATIONS } from './scenarioOperations';

const OPERATIONS = { ...LIBRARY_OPERATIONS, ...DEVICE_OPERATIONS, ...SCENARIO_OPERATIONS };
const STEP_COUNT = 24;
const MAX_CHOICE_COUNT = 5;

export interface Step {
  operationName: string;
  /** The first selects the phone. The operation uses the others. */
  choices: number[];
}

class NoOptionError extends Error {}

export const stepsArbitrary: Arbitrary<Step[]> = array(
  record({
    operationName: oneof(
      ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
        arbitrary: constant(name),
        weight,
      })),
    ),
    choices: array(nat(999), { minLength: MAX_CHOICE_COUNT, maxLength: MAX_CHOICE_COUNT }),
  }),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

function describeOption(option: unknown): string {
  if (!isPlainObject(option)) {
    return String(option);
  }
  const name =
    option.name ?? option.folderName ?? `${option.syncState} shot ${option.utcOffsetMinutes}`;
  return `${name} #${option.id.slice(0, 4)}`;
}

/** Reads what the phone shows, and records it in the model. */
export async function inspectLibrary(
  model: LibraryModel,
  app: TestPhone,
  email: string,
): Promise<Pick<OperationInput, 'folders' | 'photos'>> {
  const photos = await listPhotos(app);
  const folders = await listFolders(app);
  model.recordLibrary(email, folders, photos);
  return { folders, photos };
}

/** Resolves to a line for the trace. */
export async function runStep(
  model: LibraryModel,
  phones: ModelPhone[],
  { operationName, choices }: Step,
): Promise<string> {
  const chosenOptions: unknown[] = [];

  function chooseOne<Option>(options: readonly Option[]): Option {
    const option = options[(choices[chosenOptions.length] ?? 0) % options.length];
    if (option === undefined) {
      throw new NoOptionError();
    }
    chosenOptions.push(option);
    return option;
  }

  const phone = chooseOne(phones);
  let outcome = 'skipped';
  try {
    outcome = await phone.runAction(async (app) => {
      const library = await inspectLibrary(model, app, phone.email);
      await OPERATIONS[operationName]?.run({ ...app, ...library, phone, model, chooseOne });
      await phone.placements.dropCorrectedChoices(app.context);
    });
  } catch (error) {
    if (!(error instanceof NoOptionError)) {
      throw error;
    }
  }
  return `${phone.name}: ${operationName}(${chosenOptions.slice(1).map(describeOption).join(', ')}) ${outcome}`;
}
