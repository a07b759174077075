import { EMPTY_ADDRESS, normalizeIdentifier, type Party } from '@eixo/domain';

import type { TransportSubject } from '../FiscalGateway';

export const EXEMPT_REGISTRATION = 'ISENTO';

export interface Payer extends Party {
  role: 'sender' | 'recipient' | 'thirdParty';
}

/** `party` with its identifiers as a document states them. */
export function normalizeParty(party: Party): Party {
  return {
    ...party,
    taxId: normalizeIdentifier(party.taxId),
    stateRegistration: normalizeIdentifier(party.stateRegistration).replace(/^ISENTA$/, EXEMPT_REGISTRATION),
  };
}

/** The load's customer, as its sender or recipient when the tax ids match. */
export function getPayer({ load, customer }: TransportSubject): Payer {
  for (const role of ['sender', 'recipient'] as const) {
    const party = load[role] && normalizeParty(load[role]);
    if (party?.taxId === customer.taxId) return { ...party, role };
  }
  return {
    ...normalizeParty({ ...customer, address: customer.address ?? EMPTY_ADDRESS }),
    role: 'thirdParty',
  };
}

/** Whether a normalized party is registered for ICMS. */
export function isIcmsContributor({ stateRegistration }: Party): boolean {
  return stateRegistration !== '' && stateRegistration !== EXEMPT_REGISTRATION;
}
