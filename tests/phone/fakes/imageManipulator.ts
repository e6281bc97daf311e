import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { pathOf, writeToCache } from './fileSystem';
import { phone } from './phone';

type Bitmap = { data: Buffer; info: sharp.OutputInfo };

const toBitmap = (image: sharp.Sharp) =>
  image.raw().toBuffer({ resolveWithObject: true });
const fromBitmap = ({ data, info }: Bitmap) => sharp(data, { raw: info });

class Held {
  constructor() {
    phone.unreleasedImages += 1;
  }

  release() {
    phone.unreleasedImages -= 1;
  }
}

class Image extends Held {
  width: number;
  height: number;

  constructor(private readonly bitmap: Bitmap) {
    super();
    ({ width: this.width, height: this.height } = bitmap.info);
  }

  async saveAsync({ compress = 1 }) {
    const jpeg = await fromBitmap(this.bitmap)
      .jpeg({ quality: Math.round(compress * 100) })
      .toBuffer();
    const written = phone.cutSavesShort ? jpeg.subarray(0, 200) : jpeg;
    return { uri: writeToCache('ImageManipulator', written) };
  }
}

class Context extends Held {
  private bitmap: Promise<Bitmap>;

  constructor(uri: string) {
    super();
    this.bitmap = readFile(pathOf(uri)).then((bytes) =>
      toBitmap(sharp(bytes).rotate()),
    );
  }

  /** Enlarges when asked to, and distorts when given both sides. */
  resize({ width, height }: { width?: number; height?: number }) {
    const fit = width && height ? 'fill' : 'inside';
    this.bitmap = this.bitmap.then((bitmap) =>
      toBitmap(fromBitmap(bitmap).resize({ width, height, fit })),
    );
    return this;
  }

  async renderAsync() {
    return new Image(await this.bitmap);
  }
}

export const imageManipulator = {
  Context,
  manipulate: (uri: string) => new Context(uri),
};
