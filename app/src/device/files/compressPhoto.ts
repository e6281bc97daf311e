import { jpegQuality } from '@work-photos/shared/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Gives the URI of an upright JPEG in the cache. */
export const compressPhoto = async (uri: string, longEdge: number) => {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a decoded photo of some 48 MB until it is released.
  const held: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > longEdge) {
      // Given both sides, `resize` would distort.
      context.resize(
        image.width > image.height ? { width: longEdge } : { height: longEdge },
      );
      image = await context.renderAsync();
      held.push(image);
    }
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: jpegQuality.upload,
    });
    return saved.uri;
  } finally {
    held.forEach((object) => object.release());
  }
};
