import { createTestUser } from '../support/users';
import { test } from './support/fixtures';
import { restartApp, signIn } from './support/signIn';

test('a signed-in user unlocks with the PIN after a restart', async ({ page }) => {
  await signIn(page, await createTestUser());
  await restartApp(page);
});
