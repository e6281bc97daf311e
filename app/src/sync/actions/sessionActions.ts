import { isSameSite } from '@work-photos/shared/rules/location';
import { derivedTitle } from '@work-photos/shared/rules/title';
import { addressField, titleField } from '@work-photos/shared/schemas/fields';
import { refusalCode } from '../../api/failures';
import { bestEffort } from '../bestEffort';
import type { SessionActions } from '../contract';
import { createSessionSearch } from '../reading/createSessionSearch';
import { liveSession } from '../reading/liveSession';
import { sessionFields } from '../reading/sessionFields';
import { discardSession } from '../rescue/deletedSession';
import { checked, submit, type ActionContext } from './context';
import { endLapsedSessions } from './endLapsedSessions';
import { noteActions } from './noteActions';
import { stampAfterAll, stampEdit } from './stampEdit';

const nullIfGone = (error: unknown) => {
  if (
    refusalCode(error) === 'session_deleted' ||
    refusalCode(error) === 'session_not_found'
  )
    return null;
  throw error;
};

export const sessionActions = (context: ActionContext): SessionActions => {
  const { records, timeline, api, loop } = context;
  const { topics, outbox, clock, device } = records;

  const setLine = async (
    sessionId: string,
    kind: 'title' | 'address',
    value: string,
  ) => {
    const current = sessionFields(records, sessionId);
    if (!current || current[kind] === value) return;
    await submit(context, sessionId, {
      kind,
      value,
      updatedAt: stampEdit(records, sessionId, kind),
    });
  };

  /** The time of a start or a reopening, which ends every other session. */
  const activate = () => {
    void bestEffort(endLapsedSessions(records, timeline));
    return stampAfterAll(clock.now(), [timeline.get().lastActivation]);
  };

  const neverSent = (sessionId: string) =>
    outbox
      .inSession(sessionId)
      .some(
        ({ change, sequence }) => change.kind === 'create' && sequence === null,
      );

  return {
    ...noteActions(context),
    ids: createSessionSearch(records, timeline),
    view: (sessionId) => liveSession(records, timeline, sessionId),
    activeId: topics.live(['timeline'], () => timeline.get().activeId),

    watch(sessionId) {
      const stop = records.photoLists.watch(sessionId);
      void loop.run();
      return stop;
    },

    async start({ address, title, fix, locationSource }) {
      const place = {
        address: checked(addressField, address),
        lat: fix?.lat ?? null,
        lng: fix?.lng ?? null,
      };
      const origin = {
        ...place,
        title:
          title === null ? derivedTitle(place) : checked(titleField, title),
        accuracy: fix?.accuracy ?? null,
        locationSource,
        timeZone: device.clock.timeZone(),
        startedAt: activate(),
      };
      const sessionId = device.newId();
      await submit(context, sessionId, {
        kind: 'create',
        origin,
        notes: '',
        updatedAt: origin.startedAt,
      });
      return sessionId;
    },

    setTitle: async (sessionId, title) =>
      setLine(sessionId, 'title', checked(titleField, title)),
    setAddress: async (sessionId, address) =>
      setLine(sessionId, 'address', checked(addressField, address)),

    async end(sessionId) {
      if (timeline.get().activeId !== sessionId) return;
      const updatedAt = stampEdit(records, sessionId, 'endedAt');
      await submit(context, sessionId, {
        kind: 'endedAt',
        value: updatedAt,
        updatedAt,
      });
    },

    async reopen(sessionId) {
      if (
        timeline.get().activeId === sessionId ||
        !sessionFields(records, sessionId)
      )
        return;
      const updatedAt = stampEdit(
        records,
        sessionId,
        'endedAt',
        Date.parse(activate()),
      );
      await submit(context, sessionId, {
        kind: 'endedAt',
        value: null,
        updatedAt,
      });
    },

    async previewDelete(sessionId) {
      const session = neverSent(sessionId)
        ? null
        : await api.session(sessionId).catch(nullIfGone);
      return {
        uploaded: session?.photoCount ?? 0,
        pending: records.pending.inSession(sessionId).length,
      };
    },

    async remove(sessionId) {
      if (!neverSent(sessionId))
        await api.deleteSession(sessionId).catch(nullIfGone);
      await discardSession(records, sessionId);
    },

    addressAt: (place) =>
      api.geocode(place).then(
        ({ address }) => address,
        () => null,
      ),

    earlierAddressAt(place) {
      for (const sessionId of timeline.get().newestFirst) {
        const { address, lat, lng } = sessionFields(records, sessionId) ?? {};
        if (
          address &&
          lat != null &&
          lng != null &&
          isSameSite(place, { lat, lng })
        )
          return address;
      }
      return null;
    },
  };
};
