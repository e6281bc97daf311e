import { runCommand } from '../../support/serverProcess';
import { accessibilityProblems } from '../accessibilityProblems';
import { expect, test } from '../fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the reset page changes a password, and axe finds nothing in the ${colorScheme} theme`, async ({
    page,
    server,
    guard,
  }) => {
    guard.allow(/status of 400/);
    const { email } = await server.signUp();
    const env = { ...server.env, PORT: String(server.port) };
    const { output } = await runCommand(['reset-link', email], { env });
    const { pathname } = new URL(output.trim().split('\n').at(-1));
    await page.emulateMedia({ colorScheme });
    await page.goto(pathname);
    const field = page.getByLabel('New password');
    const submit = page.getByRole('button', { name: 'Change password' });

    await field.fill('x'.repeat(2000));
    await submit.tap();
    await expect(field).toHaveAccessibleDescription('The password is too long');
    expect(await accessibilityProblems(page)).toEqual([]);

    const password = 'a new password';
    await field.fill(password);
    await submit.tap();
    await expect(page.getByRole('heading')).toHaveText(
      'Your password is changed',
    );
    const signIn = await server.api.post('/auth/login', { email, password });
    expect(signIn.status).toBe(200);
  });
}
