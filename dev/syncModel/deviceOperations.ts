import { range } from 'es-toolkit';

import { isFolderOwner } from '../../src/domain/permissions';
import { findSession, signOut } from '../../src/services/account/session';
import { getActor, type ServiceContext } from '../../src/services/ServiceContext';
import {
  acceptInvite,
  endMembership,
  inviteMembers,
  listMembers,
  listMyInvites,
} from '../../src/services/sharing/team';
import { runSync } from '../../src/services/sync/runSync';
import { signInByMail } from '../signInByMail';
import { getTestServerUrl } from '../testing/getTestServerUrl';
import { FAULT_TYPES } from './FaultInjector';
import type { Operation, OperationInput } from './Operation';

const CLOCK_OFFSETS_MS = [-86_400_000, -3_600_000, 0, 60_000, 3_600_000, 86_400_000];

export async function ensureSignedIn(context: ServiceContext, email: string): Promise<void> {
  if (findSession(context) === null) {
    await signInByMail(context, getTestServerUrl(), email);
  }
}

/** Connects the phone for the length of `run`, which can cut off the sync that starts with it. */
export function runOnline(run: Operation['run']): Operation['run'] {
  return async (input) => {
    const { connectionType } = input.device.state.getState();
    input.device.state.setState({ connectionType: 'wifi' });
    try {
      await ensureSignedIn(input.context, input.phone.email);
      await run(input);
    } finally {
      input.device.state.setState({ connectionType });
    }
  };
}

function injectFault({ chooseOne, phone }: OperationInput): void {
  const type = chooseOne(FAULT_TYPES);
  phone.faults.nextFault = {
    type,
    skipCount: chooseOne(range(type === 'killBeforeWrite' ? 40 : 6)),
  };
}

export const DEVICE_OPERATIONS: Record<string, Operation> = {
  sync: { weight: 3, run: runOnline(({ context }) => runSync(context)) },
  syncWithFault: {
    weight: 10,
    run: runOnline((input) => {
      injectFault(input);
      return runSync(input.context);
    }),
  },
  injectFault: { weight: 4, run: injectFault },
  killApp: { weight: 2, run: ({ phone }) => phone.killApp() },
  setConnection: {
    weight: 5,
    run: ({ chooseOne, device }) =>
      device.state.setState({
        connectionType: chooseOne(['offline', 'offline', 'cellular', 'wifi'] as const),
      }),
  },
  // The phone then pulls while its own jobs wait.
  waitForWifi: {
    weight: 2,
    run: async ({ context, device }) => {
      await context.settingsStore.saveSettings({ uploadOnWifiOnly: true });
      device.state.setState({ connectionType: 'cellular' });
      await runSync(context);
    },
  },
  // In the foreground, an online phone also holds a WebSocket.
  setForeground: {
    weight: 3,
    run: ({ chooseOne, device }) =>
      device.state.setState({ isInForeground: chooseOne([true, true, false]) }),
  },
  setClock: {
    weight: 3,
    run: ({ chooseOne, device }) =>
      device.state.setState({ clockOffsetMs: chooseOne(CLOCK_OFFSETS_MS) }),
  },
  signOut: { weight: 1, run: ({ context }) => signOut(context) },
  inviteOtherUser: {
    weight: 3,
    run: runOnline(({ chooseOne, context, folders, model, phone }) => {
      const folder = chooseOne(
        folders.filter((candidate) => isFolderOwner(getActor(context), candidate)),
      );
      const emails = [...model.emailsByUserId.values()].filter((email) => email !== phone.email);
      return inviteMembers(context, folder.id, emails.join());
    }),
  },
  acceptInvitesAndSync: {
    weight: 9,
    run: runOnline(async ({ context, model, phone }) => {
      for (const invite of await listMyInvites(context)) {
        model.getFolderHistory(invite.folderId).viewerEmails.add(phone.email);
        await acceptInvite(context, invite.id);
      }
      await runSync(context);
    }),
  },
  endMembership: {
    weight: 2,
    run: runOnline(async ({ chooseOne, context, folders }) => {
      const folder = chooseOne(folders.filter(({ isShared }) => isShared));
      const members = await listMembers(context, folder.id);
      await endMembership(context, chooseOne(members.flatMap(({ id }) => id ?? [])));
    }),
  },
};
