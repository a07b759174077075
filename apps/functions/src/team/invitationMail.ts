import {
  type Company,
  formatInvitationCode,
  html,
  INVITATION_VALIDITY_DAYS,
  type Locale,
  renderDocument,
  type Role,
} from '@eixo/domain';

import type { MailMessage } from '../gateways/mail/MailTransport';

interface InvitationDetails {
  company: Company;
  inviterName: string;
  email: string;
  role: Role;
  code: string;
}

interface InvitationTexts {
  title: string;
  subject: string;
  greeting: string;
  steps: string[];
  validity: string;
}

const ROLE_NAMES: Record<Locale, Record<Role, string>> = {
  en: { manager: 'manager', dispatcher: 'dispatcher', checker: 'checker', fleet: 'maintenance lead' },
  'pt-BR': {
    manager: 'gerente',
    dispatcher: 'expedidor',
    checker: 'conferente',
    fleet: 'chefe de manutenção',
  },
};

const TEXT_BUILDERS: Record<Locale, (details: InvitationDetails) => InvitationTexts> = {
  en: ({ company, inviterName, email, role }) => ({
    title: 'Invitation',
    subject: `Join ${company.name} on Eixo`,
    greeting: `${inviterName} invited you to join ${company.name} on Eixo as a ${ROLE_NAMES.en[role]}.`,
    steps: [`Open the Eixo app and create an account with ${email}`, 'Choose “Join with a code” and enter:'],
    validity: `The code works once and is valid for ${INVITATION_VALIDITY_DAYS} days.`,
  }),
  'pt-BR': ({ company, inviterName, email, role }) => ({
    title: 'Convite',
    subject: `Convite de ${company.name} para o Eixo`,
    greeting: `${inviterName} convidou você para a equipe de ${company.name} no Eixo, como ${ROLE_NAMES['pt-BR'][role]}.`,
    steps: [`Abra o aplicativo Eixo e crie uma conta com ${email}`, 'Escolha “Tenho um convite” e digite:'],
    validity: `O código vale uma única vez, por ${INVITATION_VALIDITY_DAYS} dias.`,
  }),
};

export function buildInvitationMail(
  locale: Locale,
  details: InvitationDetails,
): Pick<MailMessage, 'to' | 'subject' | 'text' | 'html'> {
  const { title, subject, greeting, steps, validity } = TEXT_BUILDERS[locale](details);
  const code = formatInvitationCode(details.code);
  const numberedSteps = steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
  return {
    to: details.email,
    subject,
    text: [greeting, numberedSteps, code, validity].join('\n\n'),
    html: renderDocument({
      locale,
      company: details.company,
      title,
      subtitle: 'Eixo',
      body: html`<p>${greeting}</p>
        <ol>
          ${steps.map((step) => html`<li>${step}</li>`)}
        </ol>
        <p style="font: 700 26px Menlo, monospace; letter-spacing: 2px">${code}</p>
        <p class="muted">${validity}</p>`,
    }),
  };
}
