import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createProductionCiotGateway } from './gateways/ciot/createProductionCiotGateway';
import { createSefazGateway } from './gateways/fiscal/createSefazGateway';
import { createSmtpTransport } from './gateways/mail/createSmtpTransport';

const smtpHost = defineString('SMTP_HOST', { default: '' });
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER', { default: '' });
const smtpSenderAddress = defineString('SMTP_SENDER_ADDRESS', { default: '' });
const smtpPassword = defineSecret('SMTP_PASSWORD');
const ciotBaseUrl = defineString('CIOT_BASE_URL', { default: '' });
const ciotToken = defineSecret('CIOT_TOKEN');
const sefazTrustedRoots = defineString('SEFAZ_TRUSTED_ROOTS', { default: '' });
const certificateSecret = defineSecret('CERTIFICATE_SECRET');

const app = initializeApp();
const firestore = getFirestore(app);
const clock = { now: (): Date => new Date() };
const getCertificateSecret = (): string => certificateSecret.value();

module.exports = createFunctions(
  {
    firestore,
    auth: getAuth(app),
    clock,
    getCertificateSecret,
    fiscalGateway: createSefazGateway({
      firestore,
      clock,
      getCertificateSecret,
      getTrustedRoots: () => sefazTrustedRoots.value(),
    }),
    ciotGateway: createProductionCiotGateway(() => ({
      baseUrl: ciotBaseUrl.value(),
      token: ciotToken.value(),
    })),
    mailTransport: createSmtpTransport(() => ({
      host: smtpHost.value(),
      port: smtpPort.value(),
      senderAddress: smtpSenderAddress.value(),
      requireTls: true,
      credentials: { user: smtpUser.value(), pass: smtpPassword.value() },
    })),
  },
  { secrets: [smtpPassword, ciotToken, certificateSecret] },
);
