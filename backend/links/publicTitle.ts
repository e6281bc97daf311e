import { sql } from 'drizzle-orm';
import { sessions } from '../db/models/sessions';

/** With no address and no typed title, a session is named by its coordinates, which a link never shows. */
export const publicTitle = sql<string>`case
  when ${sessions.titleTyped} or ${sessions.address} <> '' then ${sessions.title}
  else 'Site photos'
end`;
