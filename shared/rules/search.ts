// Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute.
const plainForms: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const unplain = new RegExp(`[${Object.keys(plainForms).join('')}]`, 'g');

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .replace(unplain, (character) => plainForms[character] ?? character);

/** What a search looks through: the server stores it, and the app computes it. */
export const searchableText = (session: {
  title: string;
  address: string;
  notes: string;
}) => fold(`${session.title}\n${session.address}\n${session.notes}`);

/** A session matches when its searchable text contains every word. */
export const searchWords = (query: string) =>
  fold(query).split(/\s+/).filter(Boolean);
