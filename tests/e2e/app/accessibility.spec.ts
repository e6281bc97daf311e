import { accessibilityProblems } from '../accessibilityProblems';
import { expect, test } from '../fixtures';
import { offlineErrors } from './actions';
import { visitEveryScreen } from './visitEveryScreen';

const passes = [
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
] as const;

/** Controls that stick out sideways or are too small for a thumb. */
const awkwardControls = () =>
  Array.from(
    document.querySelectorAll(
      'button, textarea, input:not([role=switch]), [role=tab], [role=link], [role=radio]',
    ),
  )
    .filter((control) => {
      const { left, right, width, height } = control.getBoundingClientRect();
      const isTitle = control.ariaLabel === 'Title';
      return (
        width > 0 &&
        (left < 0 ||
          right > innerWidth + 1 ||
          (Math.min(width, height) < 47.5 && !isTitle))
      );
    })
    .map((control) => `awkward: ${control.ariaLabel ?? control.textContent}`);

for (const { colorScheme, viewport } of passes)
  test.describe(() => {
    test.use({ colorScheme, viewport });

    test(`every screen passes axe and fits, ${colorScheme} at ${viewport.width} wide`, async ({
      page,
      server,
      guard,
    }) => {
      test.slow();
      guard.allow(offlineErrors);
      const problems: string[] = [];
      await visitEveryScreen(page, await server.signUp(), async (screen) => {
        const found = [
          ...(await accessibilityProblems(page)),
          ...(await page.evaluate(awkwardControls)),
        ];
        problems.push(...found.map((problem) => `${screen}: ${problem}`));
      });
      expect(problems).toEqual([]);
    });
  });
