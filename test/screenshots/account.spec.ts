import { randomUUID } from 'node:crypto';

import { writeRecords } from '../../dev/seed/writeRecords';
import { TEST_PASSWORD, TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

captureScreens('account', 'signedOut', async ({ app, texts, capture }) => {
  await app.expectText(texts.auth.signIn.title);
  await capture('sign-in');
  await app.press(texts.auth.signIn.submit);
  await capture('sign-in-errors');
  await capture('sign-up', '/sign-up');
  await capture('reset-password', '/reset-password');

  await app.open('/sign-up');
  await app.fill(texts.auth.email, `ana.${randomUUID().slice(0, 4)}@eixo.test`);
  await app.page.locator('input[type=password]').last().fill(TEST_PASSWORD);
  await app.press(texts.auth.signUp.submit);
  await app.expectText(texts.auth.company.title);
  await capture('welcome-company');
  await app.press(texts.auth.welcome.join, 'tab');
  await app.fill(texts.auth.company.userName, 'Ana Souza');
  await app.fill(texts.auth.join.code, '7K2M-Q9XD-4TRB');
  await app.press(texts.auth.join.submit);
  await app.expectText(texts.auth.errors.wrongInvitationCode);
  await capture('welcome-join');
});

captureScreens('account settings', 'manager', async ({ app, demo, texts, capture }) => {
  const { team, common } = texts;
  await capture('settings', '/settings');
  await app.press(new RegExp(demo.users.manager.email));
  await capture('settings-profile');
  await app.press(common.actions.close);
  await app.press(new RegExp(team.settings.theme));
  await capture('settings-theme');
  await app.press(common.actions.close);
  await app.press(new RegExp(`${common.actions.signOut}$`));
  await capture('settings-sign-out');
  await app.press(common.actions.close);
  await capture('company-details', '/company/details');
  await capture('company-rates', '/company/rates');
  await capture('company-terms', '/company/terms');
  await capture('company-export', '/company/export');
  await capture('user-detail', `/company/users/${demo.users.dispatcher.id}`);
  await app.press(team.member.changeRole);
  await capture('user-role');
  await app.press(common.actions.close);
  await capture('user-last-manager', `/company/users/${demo.users.manager.id}`);
  await capture('deletion', '/settings/deletion');
});

captureScreens('account team', 'signedOut', async ({ app, texts, capture }) => {
  const { team, common } = texts;
  const company = await TestCompany.create();
  await app.signIn(company.manager);
  await capture('user-list-empty', '/company/users');

  await app.press(team.invitation.invite);
  await app.fill(team.invitation.email, 'ana.souza@serraazul.test');
  await app.press(team.invitation.role);
  await app.press(new RegExp(team.roleDescriptions.checker));
  await capture('invitation-form');
  await app.press(team.invitation.send);
  await app.expectText(team.invitation.mailed);
  await capture('invitation-code');
  await app.press(common.actions.close);
  await app.press(/ana.souza@serraazul.test/);
  await capture('invitation-actions');
  await app.press(common.actions.close);

  await company.add('users', { name: 'Renata Lopes', role: 'fleet', active: false });
  const checker = await company.add('users', {
    name: 'Carlos Nunes',
    email: 'carlos@serraazul.test',
    role: 'checker',
  });
  const { id, companyId, createdAt, updatedBy } = checker;
  await writeRecords({
    deletionRequests: [
      { id, companyId, createdAt, updatedBy, userId: id, requestedAt: createdAt, status: 'received' },
    ],
  });
  await app.expectText(team.users.deletionRequests);
  await capture('user-list');
  await capture('user-deletion-request', `/company/users/${id}`);

  const entry = await company.add('financeEntries', { updatedBy: company.manager.id });
  await company.add('financeEntries', { ...entry, status: 'partial', paidCents: 40_000 });
  await app.open(`/finance/${entry.id}`);
  await app.press(new RegExp(team.activity.subtitle));
  await app.expectText(new RegExp(`${team.activity.fields.paidCents}: `));
  await capture('activity');
  await app.press(common.actions.close);

  await company.add('users', { ...company.manager, active: false });
  await app.expectText(texts.auth.deactivated.title);
  await capture('deactivated');
});

captureScreens('account checker', 'checker', async ({ capture }) => {
  await capture('settings-checker', '/settings');
});
