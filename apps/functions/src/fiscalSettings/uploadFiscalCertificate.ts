import {
  DomainError,
  formatTaxId,
  PERMISSIONS,
  updateFiscalSettings,
  uploadCertificateRequestSchema,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import {
  encryptCredentials,
  getCertificateReference,
} from '../gateways/fiscal/certificates/certificateStore';
import { readCertificateFile } from '../gateways/fiscal/certificates/readCertificateFile';

/** The authority accepts the certificate of any establishment that shares this CNPJ prefix. */
const CNPJ_ROOT_LENGTH = 8;

/** Stores the key and certificates encrypted. The password only opens the file and is not kept. */
export const uploadFiscalCertificate = defineMemberCallable(
  { roles: PERMISSIONS.fiscalSettings.write, requestSchema: uploadCertificateRequestSchema },
  async ({ firestore, clock, getCertificateSecret, actor, runTransaction }, { fileBase64, password }) => {
    const { companyId } = actor;
    const { credentials, details, validFrom } = readCertificateFile(fileBase64, password);
    if (new Date(details.expiresAt) <= clock.now()) throw new DomainError('sefaz.certificateExpired');
    if (validFrom > clock.now()) throw new DomainError('sefaz.certificateNotYetValid');
    const encryptedCredentials = encryptCredentials(credentials, getCertificateSecret(), companyId);

    await runTransaction(async (transaction) => {
      const company = await transaction.get('companies', companyId);
      if (!company.taxId.startsWith(details.taxId.slice(0, CNPJ_ROOT_LENGTH)))
        throw new DomainError('sefaz.certificateOfAnotherCompany', { taxId: formatTaxId(details.taxId) });
      await updateFiscalSettings(transaction, { certificate: details });
      transaction.firestoreTransaction.set(getCertificateReference(firestore, companyId), {
        companyId,
        ...encryptedCredentials,
      });
    });
  },
);
