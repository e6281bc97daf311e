import { authorize } from '../api/authorize';
import { Connection } from '../api/Connection';
import type { Server } from '../api/exchange';
import { recordCalls } from '../api/recordCalls';
import { submit, type ActionContext } from './actions/context';
import { endLapsedSessions } from './actions/endLapsedSessions';
import { linkActions } from './actions/linkActions';
import { photoActions } from './actions/photoActions';
import { recoveryActions } from './actions/recoveryActions';
import { sessionActions } from './actions/sessionActions';
import { bestEffort } from './bestEffort';
import type { Workspace } from './contract';
import { createTimeline } from './reading/createTimeline';
import { currentUser } from './reading/currentUser';
import { summarizeUploads } from './reading/summarizeUploads';
import { ACCOUNT } from './records/edits';
import { openRecords } from './records/openRecords';
import { finishInterruptedWork } from './rescue/finishInterruptedWork';
import type { Install } from './storage/Install';
import type { StoredSignIn } from './storage/StoredSignIn';
import { SyncLoop } from './transfer/SyncLoop';
import { UploadQueue } from './transfer/UploadQueue';

const assembleWorkspace = (
  context: ActionContext,
  serverUrl: string,
): Workspace => {
  const { records, connection, loop, queue } = context;
  const { topics, cache, outbox, pending, activity } = records;
  const uploads = topics.live(['queue'], () => summarizeUploads(pending.all()));
  const refresh = async () => {
    loop.sender.endWaits();
    await connection.check();
    await loop.run();
  };
  return {
    serverUrl,
    user: topics.live(['account'], () => currentUser(records)),
    status: topics.live(['status'], () => ({
      online: connection.online,
      loaded: cache.position?.caughtUp ?? false,
      pullError: activity.pullError,
    })),
    unsent: topics.live(['queue', 'outbox', 'status'], () => ({
      ...uploads.get(),
      uploading:
        connection.online &&
        (activity.preparing || activity.uploadProgress.size > 0),
      edits: outbox.size,
    })),
    sessions: sessionActions(context),
    photos: photoActions(context, serverUrl),
    links: linkActions(context),
    recovery: recoveryActions(context),
    setKeepLocalCopy: (value) =>
      submit(context, ACCOUNT, { kind: 'keepLocalCopy', value }),
    refresh,
    async drain() {
      await refresh();
      queue.retry();
      await queue.settled();
      await loop.run();
    },
  };
};

/** Reads a user's records, starts their transfers, and wires up what wakes them. */
export const openWorkspace = async (
  install: Install,
  server: Server,
  signIn: StoredSignIn,
  onRefused: () => void,
) => {
  const { device } = install;
  const records = await openRecords(install, signIn.record.user);
  const { topics, activity } = records;
  const timeline = createTimeline(records);

  const connection = new Connection(server, device, () => {
    topics.touch('status');
    if (connection.online) tryEverything();
  });
  const api = recordCalls(
    authorize(connection, {
      tokens: () => signIn.record,
      keep: (tokens) => signIn.keep(tokens),
      onRefused,
    }),
  );
  const loop = new SyncLoop(records, api, connection, () =>
    endLapsedSessions(records, timeline),
  );
  // A failed upload may have met an expired token, which a pull renews; a confirmed one frees its caption.
  const queue = new UploadQueue(records, api, connection, (wentWell) => {
    if (!wentWell || loop.sender.next()) void loop.run();
  });

  const tryEverything = () => {
    loop.sender.endWaits();
    void loop.run();
    queue.retry();
  };
  const unsubscribes = [
    topics.subscribe(['queue', 'timeline'], () => queue.advance()),
    device.foreground.subscribe(() => {
      if (!device.foreground.get()) return void loop.run();
      activity.openedAt = device.clock.now();
      topics.touch('timeline');
      tryEverything();
    }),
  ];
  const finishing = bestEffort(finishInterruptedWork(records));
  tryEverything();

  return {
    workspace: assembleWorkspace(
      { records, timeline, api, connection, loop, queue },
      server.url,
    ),
    deleteAccount: api.deleteAccount,
    async close() {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      connection.close();
      await Promise.all([loop.stop(), queue.stop(), finishing]);
      await records.pending.settled();
      await Promise.all([install.work.settled(), install.cache.settled()]);
    },
  };
};
