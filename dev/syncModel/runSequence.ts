import fc from 'fast-check';
import assert from 'node:assert/strict';

import {
  createTestEmail,
  getUser,
  shareFolder,
  syncPhones,
  type TestPhone,
} from '../testing/testPhone';
import { waitUntil } from '../testing/waitUntil';
import {
  assertAgreesWithServer,
  assertFolderCounts,
  assertNoLeak,
  assertNoLoss,
  assertNoUnexpectedError,
  assertNoUnfinishedJob,
} from './assertions';
import { ensureSignedIn } from './deviceOperations';
import { LibraryModel } from './LibraryModel';
import { addModelFolder, addModelPhoto } from './libraryOperations';
import { ModelPhone } from './ModelPhone';
import { inspectLibrary, runStep, type Step, stepsArbitrary } from './steps';

const MAX_SYNC_ROUND_COUNT = 10;

async function connectPhone(phone: ModelPhone): Promise<TestPhone> {
  const app = await phone.launchApp();
  // A reconnect makes the jobs that wait for their retry time due.
  phone.device.state.setState({ connectionType: 'offline' });
  phone.device.state.setState({ connectionType: 'wifi' });
  await ensureSignedIn(app.context, phone.email);
  return app;
}

/** An owner with two phones, a crew member with one, a shared job and a private job each. */
async function createPhones(model: LibraryModel): Promise<ModelPhone[]> {
  const ownerPhone = new ModelPhone('owner 1', createTestEmail(), model.placementLog);
  const secondPhone = new ModelPhone('owner 2', ownerPhone.email, model.placementLog);
  const crewPhone = new ModelPhone('crew', createTestEmail(), model.placementLog);
  const owner = { ...(await connectPhone(ownerPhone)), model, phone: ownerPhone };
  const crew = { ...(await connectPhone(crewPhone)), model, phone: crewPhone };
  model.emailsByUserId.set(getUser(owner).id, ownerPhone.email);
  model.emailsByUserId.set(getUser(crew).id, crewPhone.email);

  const sharedId = await addModelFolder(owner, 'Shared', null);
  await addModelPhoto(owner, await addModelFolder(owner, 'Tiling', sharedId));
  await addModelPhoto(owner, await addModelFolder(owner, 'Private', null));
  model.getFolderHistory(sharedId).viewerEmails.add(crewPhone.email);
  await shareFolder(owner, crew, sharedId);
  await addModelPhoto(crew, sharedId);
  await addModelFolder(crew, 'Own job', null);
  await syncPhones(crew, owner, await connectPhone(secondPhone), crew);

  const phones = [ownerPhone, secondPhone, crewPhone];
  phones.forEach(({ device }) => device.state.setState({ connectionType: 'offline' }));
  return phones;
}

/** Ends the faults, waits for the engines to drain their queues, then pulls until nothing changes. */
async function settlePhones(phones: ModelPhone[]): Promise<TestPhone[]> {
  phones.forEach(({ faults }) => faults.stopFaults());
  const apps = await Promise.all(phones.map(connectPhone));
  await waitUntil(() => Promise.all(apps.map(assertNoUnfinishedJob)));

  let hasChanged = true;
  for (const { context } of apps) {
    context.database.subscribeToCommits(() => {
      hasChanged = true;
    });
  }
  for (let roundCount = 0; hasChanged; roundCount += 1) {
    assert(roundCount < MAX_SYNC_ROUND_COUNT, 'The phones keep changing their libraries');
    hasChanged = false;
    await syncPhones(...apps);
  }
  return apps;
}

async function runSteps(steps: Step[]): Promise<void> {
  const model = new LibraryModel();
  const phones = await createPhones(model);
  const trace: string[] = [];
  try {
    for (const step of steps) {
      trace.push(await runStep(model, phones, step));
    }
    const apps = await settlePhones(phones);
    for (const phone of phones) {
      await phone.runAction((app) => inspectLibrary(model, app, phone.email));
    }
    assertNoLeak(model);
    await assertNoLoss(model, apps);
    for (const app of apps) {
      await assertNoUnfinishedJob(app);
      await assertAgreesWithServer(app);
      await assertFolderCounts(app);
      assertNoUnexpectedError(app);
    }
  } catch (cause) {
    throw new Error(`${String(cause)}\n\n${trace.join('\n')}`, { cause });
  } finally {
    await Promise.all(phones.map(({ device }) => device.dispose()));
  }
}

/** Rejects, with the steps as they ran, when an invariant does not hold. */
export function runSequence(seed: number): Promise<void> {
  // The engines run freely between the steps, so shrinking could not rely on a failure repeating.
  return fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
  });
}
