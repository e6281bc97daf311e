import { siteDay } from '@work-photos/shared/format/siteTime';
import { searchableText, searchWords } from '@work-photos/shared/rules/search';
import { sameItems } from '../equality';
import type { Records } from '../records/openRecords';
import type { SessionFilter } from '../views';
import type { Timeline } from './createTimeline';
import { sessionFields, type SessionFields } from './sessionFields';

const everySession: SessionFilter = { query: '', from: null, to: null };

/** Lists sessions by the rules that the server uses, from local records, so online and offline agree. */
export const createSessionSearch = (records: Records, timeline: Timeline) => {
  const folded = new Map<string, { source: SessionFields; text: string }>();
  const days = new Map<string, string>();

  const textOf = (session: SessionFields) => {
    const known = folded.get(session.id);
    const unchanged = (['title', 'address', 'notes'] as const).every(
      (field) => known?.source[field] === session[field],
    );
    if (known && unchanged) return known.text;
    const text = searchableText(session);
    folded.set(session.id, { source: session, text });
    return text;
  };

  const dayOf = ({ id, startedAt, timeZone }: SessionFields) => {
    const day = days.get(id) ?? siteDay(startedAt, timeZone);
    days.set(id, day);
    return day;
  };

  return ({ query, from, to } = everySession) => {
    const words = searchWords(query);
    const matches = (sessionId: string) => {
      const session = sessionFields(records, sessionId);
      if (
        !session ||
        (from && dayOf(session) < from) ||
        (to && dayOf(session) > to)
      )
        return false;
      const text = words.length > 0 ? textOf(session) : '';
      return words.every((word) => text.includes(word));
    };
    return records.topics.live(
      words.length > 0 ? ['timeline', 'text'] : ['timeline'],
      () =>
        words.length > 0 || from || to
          ? timeline.get().newestFirst.filter(matches)
          : timeline.get().newestFirst,
      sameItems,
    );
  };
};
