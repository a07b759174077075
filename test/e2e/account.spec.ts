import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { adminAuth } from '../../dev/admin';
import { TestCompany } from '../support/testCompany';
import { type AppDriver, expect, test } from './support/AppDriver';
import { inviteUser, joinCompany, signUp } from './support/onboarding';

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
  for (const { role, email } of invitees) await inviteUser(app, email, role);

  for (const { role, email, tabs, forbiddenHref } of invitees) {
    await signOut(app);
    await joinCompany(app, email, `Invited ${role}`);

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

test('a manager revokes an invitation', async ({ app }) => {
  const company = await TestCompany.create();
  await app.signIn(company.manager);
  await app.open('/company/users');
  await app.press('Invite someone');
  await app.fill('E-mail', 'ana@eixo.test');
  await app.press('Role');
  await app.press(/Checks loads/);
  await app.press('Send invitation');
  await app.expectText('Invitation code');
  await app.press('Close');

  await app.press(/ana@eixo.test/);
  await app.press('Revoke');
  await app.expectText('Revoke the invitation?');
  await app.page
    .getByRole('dialog', { name: 'Revoke the invitation?' })
    .getByRole('button', { name: 'Revoke' })
    .click();

  await app.expectText('Invitation revoked');
  expect(await company.list('invitations')).toMatchObject([{ status: 'revoked' }]);
});

test('a checker renames their profile', async ({ app }) => {
  const company = await TestCompany.create();
  const checker = await company.addUser('checker');
  await app.signIn(checker);
  await app.open('/settings');
  await app.press(new RegExp(checker.email));
  await app.fill('Your name', 'Ana Souza');

  await app.press('Save');

  await app.expectText(/^Saved$/);
  await app.expectText('Ana Souza');
});

test("a checker's deletion request is shown as waiting", async ({ app }) => {
  await app.signIn(await (await TestCompany.create()).addUser('checker'));
  await app.open('/settings/deletion');
  await app.press('Request data deletion');

  await app.press('Send request');

  await app.expectText('Waiting for a manager to confirm');
});

test('the chosen language survives a restart', async ({ app, page }) => {
  await app.signIn((await TestCompany.create()).manager);
  await app.open('/settings');
  await app.press(/Language/);
  await app.press(/Português/);
  await app.expectText('Ajustes');

  await page.reload();

  await app.expectText('Dados da empresa');
});

test('saved default rates appear in Settings', async ({ app }) => {
  await app.signIn((await TestCompany.create()).manager);
  await app.open('/settings');
  await app.press(/Default rates/);
  await app.fill('Rate per km', '4,5');

  await app.press('Save');

  await app.expectText(/4\.50\/km/);
});

test("a manager anonymizes an archived customer's contact details", async ({ app }) => {
  const company = await TestCompany.create();
  const { id } = await company.add('customers', { archived: true, phone: '(19) 5555-0101' });
  await app.signIn(company.manager);
  await app.open(`/customers/${id}`);
  await app.press('More actions');
  await app.press(/Anonymize$/);

  await app.press('Erase details');

  await app.expectText('Contact details erased');
  expect((await company.read('customers', id)).phone).toBe('');
});

test('the company export is shared as a zip file', async ({ app, page }) => {
  const company = await TestCompany.create();
  await app.signIn(company.manager);
  await app.open('/company/export');

  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export')]);

  const files = unzipSync(await readFile(await download.path()));
  expect(JSON.parse(strFromU8(files['json/users.json']))).toEqual([company.manager]);
});

test('an account without a company deletes itself', async ({ app, page }) => {
  const email = `${randomUUID()}@eixo.test`;
  await page.goto('/');
  await signUp(app, email);
  await app.press('Delete account');

  await app.press('Delete');

  await app.expectText('Welcome back');
  await expect(adminAuth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
