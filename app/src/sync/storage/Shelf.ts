import type { z } from 'zod';
import type { OrderedWriter } from './OrderedWriter';

/** Gives undefined for text that is missing or damaged. */
export const parseStored = <Item>(
  text: string | null,
  schema: z.ZodType<Item>,
) => {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
};

/** The stored records of one kind, one key each. */
export class Shelf<Item> {
  constructor(
    private readonly writer: OrderedWriter,
    private readonly prefix: string,
    private readonly schema: z.ZodType<Item>,
  ) {}

  async read(id: string) {
    return parseStored(
      await this.writer.store.read(this.keyOf(id)),
      this.schema,
    );
  }

  /** A damaged record is left in the store, and out of the result. */
  async readAll() {
    const stored = await this.writer.store.readAll(this.keyOf(''));
    return stored.flatMap(([, text]) => {
      const item = parseStored(text, this.schema);
      return item === undefined ? [] : [item];
    });
  }

  save(id: string | number, item: Item) {
    return this.saveLatest(id, () => item);
  }

  /** For a large record, which is then built once however often it changes while waiting. */
  saveLatest(id: string | number, item: () => Item | undefined) {
    return this.writer.write(this.keyOf(id), item);
  }

  erase(id: string | number) {
    return this.saveLatest(id, () => undefined);
  }

  private keyOf(id: string | number) {
    return `${this.prefix}/${id}`;
  }
}
