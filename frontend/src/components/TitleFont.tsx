import { builtAssets } from '../builtAssets';

/**
 * Inlines the slices of Signika that a title needs, and always the first, for the buttons.
 * Even an inlined font misses the first paint unless it is preloaded; compression
 * makes the second copy free. `optional` rules out a late swap that would rewrap the title.
 */
export const TitleFont = ({ title }: { title: string }) => {
  const slices = builtAssets().titleFonts.filter(
    ({ characters }, index) =>
      index === 0 || [...title].some((letter) => characters.includes(letter)),
  );
  const faces = slices.map(
    ({ url }) =>
      `@font-face{font-family:Signika;font-weight:600;font-display:optional;src:url(${url})}`,
  );
  return (
    <>
      {slices.map(({ url }, index) => (
        <link key={index} rel="preload" as="font" href={url} crossOrigin="" />
      ))}
      <style dangerouslySetInnerHTML={{ __html: faces.join('') }} />
    </>
  );
};
