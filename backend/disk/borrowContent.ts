import { open } from 'node:fs/promises';

const spares: Buffer[] = [];

/**
 * Lends a file's content until `use` settles, in a buffer that is then used
 * again. A new one for each photo would keep the garbage collector running.
 */
export const borrowContent = async <Result>(
  path: string,
  use: (content: Buffer) => Promise<Result>,
) => {
  const file = await open(path);
  let room = spares.pop();
  try {
    const { size } = await file.stat();
    if (!room || room.length < size) room = Buffer.alloc(size);
    const { bytesRead } = await file.read(room, 0, size);
    if (bytesRead < size) throw new Error(`Could not read all of ${path}`);
    return await use(room.subarray(0, size));
  } finally {
    if (room) spares.push(room);
    await file.close();
  }
};
