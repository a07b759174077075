import {
  buildCustomerFromParty,
  buildImportedLoad,
  type Customer,
  type CustomerInput,
  type ImportedLoadInput,
  type InvoiceFile,
  type InvoiceGroup,
  type InvoicePartyRole,
  type Load,
  mergeInvoicesIntoLoad,
  planInvoiceImport,
  type SkippedInvoice,
} from '@eixo/domain';
import { useState } from 'react';

import { type QueryState, useLocalQuery } from '@/shared/session';

import { findInvoiceMatches } from './queries';

export interface PayerChoice {
  payerRole: InvoicePartyRole;
  createsCustomer: boolean;
}

/** A load as the import will save it. */
export interface LoadDraft extends PayerChoice {
  /** The access key of its first invoice. */
  id: string;
  group: InvoiceGroup;
  input: ImportedLoadInput;
  /** `false` for an existing load that has its customer. */
  needsCustomer: boolean;
  /** The customer that has the payer's tax id. */
  knownCustomer: Customer | undefined;
  /** The payer as a new customer, when it is not known and has what a customer needs. */
  newCustomer: CustomerInput | null;
}

export interface ImportPreview {
  drafts: LoadDraft[];
  skippedInvoices: SkippedInvoice[];
  hasKeysOnOtherLoads: boolean;
}

export interface InvoiceImport {
  preview: QueryState<ImportPreview>;
  includesDuplicates: boolean;
  setIncludesDuplicates(includesDuplicates: boolean): void;
  changePayer(draft: LoadDraft, change: Partial<PayerChoice>): void;
}

export function useInvoiceImport(files: InvoiceFile[], targetLoad: Load | null): InvoiceImport {
  const [includesDuplicates, setIncludesDuplicates] = useState(false);
  const [choices, setChoices] = useState<Record<string, Partial<PayerChoice>>>({});
  const invoices = files.flatMap((file) => file.invoices);
  const matches = useLocalQuery(
    findInvoiceMatches,
    {
      keys: invoices.map(({ accessKey }) => accessKey),
      taxIds: [...new Set(invoices.flatMap(({ issuer, recipient }) => [issuer.taxId, recipient.taxId]))],
      loadId: targetLoad?.id ?? '',
    },
    { keepsPreviousData: false },
  );

  function buildDraft(group: InvoiceGroup, customers: Customer[]): LoadDraft {
    const [{ accessKey: id, freightPayer }] = group.invoices;
    const { payerRole = freightPayer ?? 'sender', createsCustomer = true } = choices[id] ?? {};
    const payer = group[payerRole];
    const knownCustomer = customers.find(({ taxId }) => taxId === payer.taxId);
    return {
      id,
      group,
      payerRole,
      createsCustomer,
      knownCustomer,
      input: targetLoad ? mergeInvoicesIntoLoad(targetLoad, group) : buildImportedLoad(group),
      needsCustomer: !targetLoad?.customerId,
      newCustomer: knownCustomer ? null : buildCustomerFromParty(payer),
    };
  }

  function buildPreview({ keysOnOtherLoads, customers }: NonNullable<typeof matches.data>): ImportPreview {
    const otherLoadNumbers = new Map(includesDuplicates ? [] : keysOnOtherLoads);
    const { groups, skippedInvoices } = planInvoiceImport(files, { targetLoad, otherLoadNumbers });
    return {
      drafts: groups.map((group) => buildDraft(group, customers)),
      skippedInvoices,
      hasKeysOnOtherLoads: keysOnOtherLoads.length > 0,
    };
  }

  return {
    preview: { ...matches, data: matches.data && buildPreview(matches.data) },
    includesDuplicates,
    setIncludesDuplicates,
    changePayer: ({ id }, change) => setChoices({ ...choices, [id]: { ...choices[id], ...change } }),
  };
}
