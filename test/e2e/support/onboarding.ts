import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST, PORTS } from '../../../dev/environment';
import { TEST_PASSWORD } from '../../support/testCompany';
import { waitUntil } from '../../support/waitUntil';
import type { AppDriver } from './AppDriver';

/** The text of the first message that the local SMTP server received for `email`. */
export function waitForMail(email: string): Promise<string> {
  return waitUntil(async () => {
    const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.inbox}/email?headers.to=${email}`);
    return (await response.json())[0]?.text;
  });
}

/** Starts on the sign-in screen. */
export async function signUp(app: AppDriver, email: string): Promise<void> {
  await app.press('Create an account');
  await app.expectText('Create your account');
  await app.fill('E-mail', email);
  await app.fill('Password', TEST_PASSWORD);
  await app.press('Create account');
}

/** Opens the app, signs up a new manager and creates their company. */
export async function createCompany(app: AppDriver): Promise<void> {
  await app.page.goto('/');
  await signUp(app, `${randomUUID()}@eixo.test`);
  await app.fill('Your name', 'Marina Alves');
  await app.fill('Company name', 'Serra Azul Cargas');
  await app.fill('Tax ID (CNPJ)', '11.222.333/0001-81');
  await app.press('Create company');
}

/** Starts on the users screen. */
export async function inviteUser(app: AppDriver, email: string, roleLabel: string): Promise<void> {
  await app.press('Invite someone');
  await app.fill('E-mail', email);
  await app.press('Role');
  await app.page.getByRole('dialog', { name: 'Role' }).getByText(roleLabel, { exact: true }).click();
  await app.press('Send invitation');
  await app.expectText('Sent by e-mail. You can also share it.');
  await app.press('Close');
}

/** Starts on the sign-in screen, and joins with the code in the invitation e-mail. */
export async function joinCompany(app: AppDriver, email: string, name: string): Promise<void> {
  await signUp(app, email);
  await app.press('Join with a code', 'tab');
  await app.fill('Your name', name);
  await app.fill('Invitation code', (await waitForMail(email)).match(/^\w{4}-\w{4}-\w{4}$/m)[0]);
  await app.press('Join company');
  await app.page.getByTestId('tab-bar').waitFor();
}
