import { Platform } from 'react-native';
import { nativeDelay, phone } from './phone';

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const bytesOf = (texts: string[]) => Buffer.byteLength(texts.join(''));

const answer =
  <Input>(work: (input: Input) => unknown) =>
  async (
    input: Input,
    callback: (error: unknown, result?: unknown) => void,
  ) => {
    await nativeDelay();
    let result;
    try {
      result = work(input);
    } catch (error) {
      return callback([error]);
    }
    callback(null, result);
  };

export const asyncStorage = {
  multiGet: answer((keys: string[]) =>
    keys.map((key) => {
      const value = phone.storage.get(key) ?? null;
      if (Platform.OS === 'android' && bytesOf([value!]) > ANDROID_ROW_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return [key, value];
    }),
  ),
  multiSet: answer((entries: [string, string][]) => {
    const after = new Map([...phone.storage, ...entries]);
    if (
      Platform.OS === 'android' &&
      bytesOf([...after].flat()) > ANDROID_TOTAL_BYTES
    )
      throw new Error('database or disk is full');
    phone.storage = after;
  }),
  multiRemove: answer((keys: string[]) =>
    keys.forEach((key) => phone.storage.delete(key)),
  ),
  getAllKeys: (callback: () => void) =>
    answer(() => [...phone.storage.keys()])(null, callback),
};
