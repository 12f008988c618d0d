import type { Browser } from '../support/browser';
import type { World } from '../support/world';

/** From the sign-in screen until the first pull has ended. */
export async function signIn(
  { page }: Pick<Browser, 'page'>,
  { code, password }: Pick<World, 'code' | 'password'>,
  username: string,
) {
  await page.getByLabel('Organisation code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
  await page.getByRole('button', { name: 'Refresh', exact: true }).click();
  await page.locator('[aria-label="Refresh"][aria-busy="false"]').waitFor();
}
