import {
  DomainError,
  EMPTY_PARTY,
  findIcmsRate,
  type FiscalSettingsFields,
  formatReference,
  hasValidAccessKeyCheckDigit,
  isFiscalAddress,
  isFiscalName,
  isValidTaxId,
  type Load,
  type MissingField,
  type Party,
  toFiscalText,
} from '@eixo/domain';

import type { TransportSubject } from '../FiscalGateway';
import { checkRecord } from './checkRecord';
import { getPayer, isIcmsContributor, normalizeParty } from './parties';

const INVOICE_MODEL = '55';
const FOREIGN_STATE = 'EX';

/** The values that a CT-e for `subject` lacks, beyond the issuer's. Throws for a case outside the scope. */
export function checkTransportDocument(
  subject: TransportSubject,
  settings: FiscalSettingsFields,
): MissingField[] {
  const { company, load, customer, chargeCents } = subject;
  const sender = normalizeParty(load.sender ?? EMPTY_PARTY);
  const recipient = normalizeParty(load.recipient ?? EMPTY_PARTY);
  const payer = getPayer(subject);
  const states = { originState: sender.address.state, destinationState: recipient.address.state };
  const hasRoute = isFiscalAddress(sender.address) && isFiscalAddress(recipient.address);
  const isTaxed = hasRoute && settings.taxRegime === 'normal';
  const isInterstate = states.originState !== states.destinationState;

  if (Object.values(states).includes(FOREIGN_STATE)) throw new DomainError('sefaz.internationalFreight');
  if (hasRoute && sender.address.cityCode === recipient.address.cityCode)
    throw new DomainError('sefaz.municipalFreight', { cityName: sender.address.cityName });
  if (isTaxed && isInterstate && payer.role !== 'sender' && !isIcmsContributor(payer))
    throw new DomainError('sefaz.nonContributorPayer', { name: payer.name });

  const isWithinOtherState = !isInterstate && states.originState !== settings.address.state;
  const isThirdPartyPayer = load.sender && load.recipient && payer.role === 'thirdParty';
  return [
    ...checkRecord('fiscalSettings', company.id, company.name, {
      otherStateIcmsRate: !(isTaxed && isWithinOtherState) || findIcmsRate(settings, states) !== null,
    }),
    ...checkRecord('loads', load.id, formatReference('loads', load.number), {
      charge: Boolean(chargeCents),
      description: toFiscalText(load.description) !== '',
      weight: Boolean(load.weightKg),
      cargoValue: Boolean(load.cargoValueCents),
      invoiceKeys: hasValidInvoiceKeys(load),
      sender: isFiscalName(sender.name) && isValidTaxId(sender.taxId),
      senderAddress: isFiscalAddress(sender.address),
      senderStateRegistration: hasValidRegistration(sender),
      recipient: isFiscalName(recipient.name) && isValidTaxId(recipient.taxId),
      recipientAddress: isFiscalAddress(recipient.address),
      recipientStateRegistration: hasValidRegistration(recipient),
    }),
    ...(isThirdPartyPayer
      ? checkRecord('customers', customer.id, customer.name, {
          legalName: isFiscalName(payer.name),
          taxId: isValidTaxId(payer.taxId),
          address: isFiscalAddress(payer.address),
          stateRegistration: hasValidRegistration(payer),
        })
      : []),
  ];
}

/** The authority refuses an invalid carried key (843) and a repeated one (527). */
function hasValidInvoiceKeys({ invoiceKeys }: Load): boolean {
  return (
    invoiceKeys.length > 0 &&
    new Set(invoiceKeys).size === invoiceKeys.length &&
    invoiceKeys.every((key) => hasValidAccessKeyCheckDigit(key) && key.slice(20, 22) === INVOICE_MODEL)
  );
}

/** Only the format: check-digit rules vary by state and era, so the authority decides those. */
function hasValidRegistration(party: Party): boolean {
  return !isIcmsContributor(party) || /^\d{2,14}$/.test(party.stateRegistration);
}
