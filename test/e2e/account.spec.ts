import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { TEST_PASSWORD, TestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';
import { type AppDriver, expect, test } from './support/AppDriver';

test('the session survives a restart', async ({ app, page }) => {
  await app.signIn((await TestCompany.create()).manager);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Finance' })).toBeVisible();
});

test('the offline banner appears without a network', async ({ app, context }) => {
  await app.signIn((await TestCompany.create()).manager);
  await context.setOffline(true);
  await app.expectText('Offline. Showing saved data.');
});

const INVITEES = [
  { role: 'Dispatcher', tabs: ['Home', 'Trips'], forbiddenHref: '/finance' },
  { role: 'Checker', tabs: ['Home', 'Conference'], forbiddenHref: '/trips' },
  { role: 'Maintenance lead', tabs: ['Home', 'Fleet'], forbiddenHref: '/company/users' },
];

async function readInvitationCode(email: string): Promise<string> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.inbox}/email?headers.to=${email}`);
  const [message] = await response.json();
  return message?.text.match(/^\w{4}-\w{4}-\w{4}$/m)[0];
}

async function signOut(app: AppDriver): Promise<void> {
  await app.open('/settings');
  await app.press(/Sign out$/);
  await app.expectText('Sign out?');
  await app.press('Sign out');
}

test('a manager invites three roles, who join from the e-mail and see only their own work', async ({
  app,
  page,
}) => {
  const invitees = INVITEES.map((invitee) => ({ ...invitee, email: `${randomUUID()}@eixo.test` }));
  await app.signIn((await TestCompany.create()).manager);
  await app.open('/settings');
  await app.press(/Users and roles/);
  for (const { role, email } of invitees) {
    await app.press('Invite someone');
    await app.fill('E-mail', email);
    await app.press('Role');
    await page.getByRole('dialog', { name: 'Role' }).getByText(role, { exact: true }).click();
    await app.press('Send invitation');
    await app.expectText('Sent by e-mail. You can also share it.');
    await app.press('Close');
  }

  for (const { role, email, tabs, forbiddenHref } of invitees) {
    await signOut(app);
    await app.press('Create an account');
    await app.expectText('Create your account');
    await app.fill('E-mail', email);
    await page.locator('input[type=password]').last().fill(TEST_PASSWORD);
    await app.press('Create account');
    await app.press('Join with a code', 'tab');
    await app.fill('Your name', `Invited ${role}`);
    await app.fill('Invitation code', await waitUntil(() => readInvitationCode(email)));
    await app.press('Join company');

    await expect(page.getByTestId('tab-bar').getByRole('tab')).toContainText(tabs);
    await expect(page.getByTestId('tab-bar').getByRole('tab')).toHaveCount(tabs.length);
    await app.open(forbiddenHref);
    await expect(page).toHaveURL('/');
  }
});

test("a finance entry's activity names who changed it", async ({ app }) => {
  const company = await TestCompany.create();
  const entry = await company.add('financeEntries');
  await company.add('financeEntries', {
    ...entry,
    status: 'partial',
    paidCents: 40_000,
    updatedBy: company.manager.id,
  });
  await app.signIn(company.manager);

  await app.open(`/finance/${entry.id}`);
  await app.press(/Who changed the status/);

  await app.expectText('Open → Partial');
  await app.expectText(/^Marina Alves · /);
});

test('a sole user deletes their own account', async ({ app }) => {
  await app.signIn((await TestCompany.create()).manager);
  await app.open('/settings/deletion');
  await app.press('Request data deletion');
  await app.press('Send request');
  await app.press('Confirm deletion');

  await app.press('Erase for good');

  await app.expectText('Your account was deleted');
});
