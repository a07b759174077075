import type { Dependencies } from '../../../apps/functions/src/core/dependencies';
import { createSmtpTransport } from '../../../apps/functions/src/gateways/mail/createSmtpTransport';
import { createFakeCiotGateway } from '../../../test/fakes/fakeCiotGateway';
import { createFakeFiscalGateway } from '../../../test/fakes/fakeFiscalGateway';
import { adminAuth, adminFirestore } from '../../admin';
import { LOOPBACK_HOST, PORTS } from '../../environment';

export function createDevDependencies(): Dependencies {
  return {
    firestore: adminFirestore,
    auth: adminAuth,
    clock: { now: () => new Date() },
    fiscalGateway: createFakeFiscalGateway(adminFirestore),
    ciotGateway: createFakeCiotGateway(adminFirestore),
    mailTransport: createSmtpTransport(() => ({
      host: LOOPBACK_HOST,
      port: PORTS.smtp,
      senderAddress: 'no-reply@eixo.test',
      requireTls: false,
    })),
    getCertificateSecret: () => 'development-certificate-secret',
  };
}
