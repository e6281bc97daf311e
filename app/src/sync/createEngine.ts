import { MINUTE } from '@work-photos/shared/durations';
import type { SignInReply } from '@work-photos/shared/schemas/account';
import axios, { type AxiosInstance } from 'axios';
import { accountCalls } from '../api/accountCalls';
import { isUnanswered, messageOf } from '../api/failures';
import type { Device } from '../device/ports';
import { bestEffort } from './bestEffort';
import type { AuthState, Engine } from './contract';
import { openWorkspace } from './openWorkspace';
import { Install } from './storage/Install';
import { StoredSignIn } from './storage/StoredSignIn';
import { wipeLeftovers } from './storage/wipeLeftovers';
import { Topics } from './Topics';

type SignedIn = Awaited<ReturnType<typeof openWorkspace>> & {
  signIn: StoredSignIn;
  /** When the user last asked to delete the account and got no answer. */
  deletionAskedAt?: number;
};

/**
 * A sign-in that ends just after an unanswered deletion most likely ended with
 * its account. That is no proof, so it never costs work that has no other copy.
 */
const seemsDeleted = (
  { deletionAskedAt = -Infinity, workspace }: SignedIn,
  nowMs: number,
) => {
  const { pending, edits } = workspace.unsent.get();
  return (
    Math.abs(nowMs - deletionAskedAt) < 5 * MINUTE && pending + edits === 0
  );
};

/** Who is signed in on this device. There is one engine, so one queue, outbox and token refresh. */
export const createEngine = (
  device: Device,
  http: AxiosInstance = axios,
): Engine => {
  const topics = new Topics();
  let state: AuthState = { status: 'loading' };
  let opened: Install | null = null;
  let signedIn: SignedIn | null = null;
  let lastStep: Promise<void> = Promise.resolve();

  const show = (next: AuthState) => {
    state = next;
    topics.touch('account');
  };

  /** Starts, stops, sign-ins and sign-outs never overlap. */
  const inTurn = (step: () => Promise<void>) => {
    const result = lastStep.then(step);
    lastStep = bestEffort(result);
    return result;
  };

  const installed = async () => (opened ??= await Install.open(device));
  const serverAt = async (url: string) => ({
    url,
    http,
    clock: (await installed()).clock,
  });
  const callsAt = async (url: string) => accountCalls(await serverAt(url));

  const open = async (signIn: StoredSignIn) => {
    const onRefused = () =>
      void bestEffort(inTurn(() => acceptRefusal(signIn)));
    const server = await serverAt(signIn.record.serverUrl);
    signedIn = {
      ...(await openWorkspace(await installed(), server, signIn, onRefused)),
      signIn,
    };
    show({ status: 'signedIn', workspace: signedIn.workspace });
  };

  const close = async () => {
    const closing = signedIn;
    signedIn = null;
    await closing?.close();
  };

  const leave = async ({ expired }: { expired: boolean }) => {
    const install = await installed();
    await close();
    try {
      await device.keychain.clear();
      await bestEffort(wipeLeftovers(install));
    } finally {
      show({
        status: 'signedOut',
        expired,
        serverUrl: install.record.serverUrl,
      });
    }
  };

  const leaveForGood = async (signIn: StoredSignIn) => {
    const install = await installed();
    await bestEffort(
      install.update({
        deletedUserIds: [
          ...install.record.deletedUserIds,
          signIn.record.user.id,
        ],
      }),
    );
    await leave({ expired: false });
  };

  const acceptRefusal = async (signIn: StoredSignIn) => {
    if (signedIn?.signIn !== signIn) return;
    if (seemsDeleted(signedIn, device.clock.now())) await leaveForGood(signIn);
    else await leave({ expired: true });
  };

  const launch = async () => {
    const install = await installed();
    await bestEffort(device.files.sweepCaches());
    const signIn = await StoredSignIn.read(device.keychain);
    if (
      signIn &&
      !install.record.deletedUserIds.includes(signIn.record.user.id)
    )
      await open(signIn);
    else await leave({ expired: false });
  };

  const enter = (serverUrl: string, reply: SignInReply) =>
    inTurn(async () => {
      await close();
      await bestEffort((await installed()).update({ serverUrl }));
      await open(
        await StoredSignIn.create(device.keychain, { ...reply, serverUrl }),
      );
    });

  return {
    auth: topics.live(['account'], () => state, Object.is),

    start: () =>
      inTurn(async () => {
        if (state.status === 'signedIn' || state.status === 'signedOut') return;
        await launch().catch((error: unknown) =>
          show({ status: 'unreadable', message: messageOf(error) }),
        );
      }),

    stop: () =>
      inTurn(async () => {
        await close();
        // Another tab may write before this one starts again.
        opened = null;
        show({ status: 'loading' });
      }),

    signIn: async (serverUrl, account) =>
      enter(serverUrl, await (await callsAt(serverUrl)).signIn(account)),
    signUp: async (serverUrl, account) =>
      enter(serverUrl, await (await callsAt(serverUrl)).signUp(account)),
    requestReset: async (serverUrl, email) =>
      (await (await callsAt(serverUrl)).requestReset(email)).delivery,

    signOut: () =>
      inTurn(async () => {
        const signIn = signedIn?.signIn;
        if (!signIn) return;
        await leave({ expired: false });
        const { serverUrl, refreshToken } = signIn.record;
        void bestEffort((await callsAt(serverUrl)).signOut(refreshToken));
      }),

    deleteAccount: () =>
      inTurn(async () => {
        const account = signedIn;
        if (!account) return;
        await account.deleteAccount().catch((error: unknown) => {
          if (isUnanswered(error)) account.deletionAskedAt = device.clock.now();
          throw error;
        });
        await leaveForGood(account.signIn);
      }),
  };
};
