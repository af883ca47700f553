import { isEqual, pick, without } from 'es-toolkit';

import type { ApiClient } from '../../api/ApiClient';
import { ApiError, isRefusal } from '../../api/ApiError';
import {
  deleteLogo,
  downloadLogo,
  fetchBusiness,
  patchBusinessField,
  uploadLogo,
} from '../../api/businessApi';
import type { Logo } from '../../domain/account/business';
import {
  assignBusinessOwner,
  type BusinessField,
  type BusinessRecord,
} from '../../domain/account/businessRecord';
import { getApiClient, getSession } from '../account/session';
import { resolvePath } from '../library/photoPaths';
import type { ServiceContext } from '../ServiceContext';
import { canCallServer } from '../sync/syncConditions';
import { updateBusinessRecord } from './businessDetails';
import { importLogo } from './importLogo';

async function sendField(
  context: ServiceContext,
  client: ApiClient,
  { details }: BusinessRecord,
  field: BusinessField,
): Promise<void> {
  const changes: Partial<BusinessRecord> = {};
  if (field !== 'logo') {
    await patchBusinessField(client, field, details[field]);
  } else if (details.logo === null) {
    await deleteLogo(client);
    changes.logoSha256 = null;
  } else {
    changes.logoSha256 = await uploadLogo(
      client,
      resolvePath(client.platform.files, details.logo.path),
    );
  }
  await updateBusinessRecord(context, (record) => {
    // A field that was edited again during the request stays unsent.
    const isCurrent = isEqual(record.details[field], details[field]);
    const unsentFields = isCurrent ? without(record.unsentFields, field) : record.unsentFields;
    return { ...record, ...changes, unsentFields };
  });
}

/** One request for each field, so that a refused value blocks no other. It stays on the phone. */
async function sendUnsentFields(
  context: ServiceContext,
  client: ApiClient,
  record: BusinessRecord,
): Promise<void> {
  for (const field of record.unsentFields) {
    try {
      await sendField(context, client, record, field);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      context.platform.logger.logWarning(`The server refused the business field=${field}`, error);
    }
  }
}

async function receiveLogo(client: ApiClient): Promise<Logo> {
  const downloadPath = `${client.platform.files.cacheDirectory}/logo-download`;
  await downloadLogo(client, downloadPath);
  return importLogo(client.platform, downloadPath);
}

async function receiveDetails(context: ServiceContext, client: ApiClient): Promise<void> {
  const { text, logoSha256 } = await fetchBusiness(client);
  const record = await updateBusinessRecord(context, (current) => ({
    ...current,
    details: { ...current.details, ...text, ...pick(current.details, current.unsentFields) },
  }));
  if (logoSha256 === record.logoSha256) {
    return;
  }

  const logo = logoSha256 === null ? null : await receiveLogo(client);
  const { details } = await updateBusinessRecord(context, (current) =>
    current.unsentFields.includes('logo')
      ? current
      : { ...current, logoSha256, details: { ...current.details, logo } },
  );
  if (logo !== null && logo !== details.logo) {
    await client.platform.files.deletePath(resolvePath(client.platform.files, logo.path));
  }
}

/** Sends this phone's edits, then takes the server's value for every other field. */
export async function syncBusinessDetails(context: ServiceContext): Promise<void> {
  const client = getApiClient(context);
  const { user } = getSession(context).account;
  const record = await updateBusinessRecord(context, (current) =>
    assignBusinessOwner(current, user),
  );
  await sendUnsentFields(context, client, record);
  await receiveDetails(context, client);
}

/** A sync worker. After a failure, its next run tries again. */
export async function runBusinessWorker(context: ServiceContext): Promise<void> {
  const { syncRuntime } = context;
  if (syncRuntime.isBusinessSyncRequested && canCallServer(context)) {
    syncRuntime.isBusinessSyncRequested = false;
    try {
      await syncBusinessDetails(context);
    } catch (error) {
      syncRuntime.isBusinessSyncRequested ||= error instanceof ApiError;
      throw error;
    }
  }
}
