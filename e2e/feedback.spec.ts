import { randomUUID } from 'node:crypto';

import { enterAirplaneMode } from './support/airplaneMode';
import { expect, NETWORK_ERROR, test } from './support/fixtures';

test('feedback typed offline survives a restart and is mailed exactly once', async ({
  page,
  mailbox,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(NETWORK_ERROR);
  const message = `<b>Brilliant</b> 🥅 ${randomUUID()}`;
  const sendMessage = async (text: string) => {
    await page.getByRole('textbox', { name: 'Your message' }).fill(text);
    await page.getByRole('button', { name: 'Send' }).click();
  };

  const leaveAirplaneMode = await enterAirplaneMode(page);
  await page.goto('/feedback');
  await sendMessage(message);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  // The first response is lost after the server has stored the message, so the app sends it twice.
  await leaveAirplaneMode();
  await page.route(
    '**/feedback',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await expect(page.getByText('Sent', { exact: true })).toBeVisible({ timeout: 30_000 });

  // Mail goes out in order, so a duplicate would arrive before a later message.
  const laterMessage = randomUUID();
  await sendMessage(laterMessage);
  await expect.poll(() => mailbox.findMails(laterMessage), { timeout: 30_000 }).toHaveLength(1);
  expect(await mailbox.findMails(message)).toHaveLength(1);
});
