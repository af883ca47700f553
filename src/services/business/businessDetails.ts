import { isEqual, mapValues } from 'es-toolkit';

import { readAppState, writeAppState } from '../../database/appStateQueries';
import { insertObsoletePaths } from '../../database/obsoleteFileQueries';
import type { Executor } from '../../database/openDatabase';
import {
  type BusinessDetails,
  type BusinessText,
  parseBusinessField,
} from '../../domain/account/business';
import {
  applyBusinessEdit,
  type BusinessRecord,
  EMPTY_BUSINESS_RECORD,
} from '../../domain/account/businessRecord';
import { deleteObsoleteFiles } from '../library/photoRemoval';
import type { ServiceContext } from '../ServiceContext';
import { importLogo } from './importLogo';

async function readBusinessRecord(executor: Executor): Promise<BusinessRecord> {
  return (await readAppState(executor, 'business')) ?? EMPTY_BUSINESS_RECORD;
}

export async function getBusinessDetails({ database }: ServiceContext): Promise<BusinessDetails> {
  return (await readBusinessRecord(database.reader)).details;
}

/** Also deletes the file of a logo that `update` replaces. */
export async function updateBusinessRecord(
  context: ServiceContext,
  update: (record: BusinessRecord) => BusinessRecord,
): Promise<BusinessRecord> {
  // A commit wakes the sync workers, so one without a change would repeat a failed sync endlessly.
  const storedRecord = await readBusinessRecord(context.database.reader);
  if (isEqual(update(storedRecord), storedRecord)) {
    return storedRecord;
  }
  const updatedRecord = await context.database.runTransaction(async (transaction) => {
    const oldRecord = await readBusinessRecord(transaction);
    const newRecord = update(oldRecord);
    await writeAppState(transaction, 'business', newRecord);
    const oldLogo = oldRecord.details.logo;
    if (oldLogo !== null && oldLogo.path !== newRecord.details.logo?.path) {
      await insertObsoletePaths(transaction, [oldLogo.path]);
    }
    return newRecord;
  });
  await deleteObsoleteFiles(context);
  return updatedRecord;
}

async function editBusinessDetails(
  context: ServiceContext,
  changes: Partial<BusinessDetails>,
): Promise<void> {
  await updateBusinessRecord(context, (record) => {
    // The commit wakes the sync workers.
    context.syncRuntime.isBusinessSyncRequested = true;
    return applyBusinessEdit(record, changes);
  });
}

/** A field that is absent from `input` stays as it is. */
export async function saveBusinessText(
  context: ServiceContext,
  input: Partial<BusinessText>,
): Promise<void> {
  const changes = mapValues(input, (value = '', field) => parseBusinessField(field, value));
  await editBusinessDetails(context, changes);
}

/** Opens the system's document picker. Cancelling it changes nothing. */
export async function chooseLogo(context: ServiceContext): Promise<void> {
  const pickedPath = await context.platform.documentPicker.pickImage();
  if (pickedPath !== null) {
    await editBusinessDetails(context, { logo: await importLogo(context.platform, pickedPath) });
  }
}

export function removeLogo(context: ServiceContext): Promise<void> {
  return editBusinessDetails(context, { logo: null });
}
