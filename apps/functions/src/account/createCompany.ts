import { randomUUID } from 'node:crypto';

import { createCompanyRequestSchema, DEFAULT_TIME_ZONE, DomainError } from '@eixo/domain';

import { defineAccountCallable, findUser } from '../core/callable';
import { runRecordTransaction } from '../core/transaction';
import { copyClaimsFromUser } from './claims';

const DEFAULT_PAYMENT_TERMS_DAYS = 30;
const DEFAULT_QUOTE_VALIDITY_DAYS = 7;

/** Creates a company with the caller as its manager. A retry finds the company of the first attempt. */
export const createCompany = defineAccountCallable(createCompanyRequestSchema, async (context, request) => {
  const { userId, email } = context;
  const existingUser = await findUser(context, userId);
  const companyId = existingUser?.companyId ?? randomUUID();

  await runRecordTransaction(context, { userId, companyId }, async (transaction) => {
    if (existingUser) {
      const company = await transaction.get('companies', companyId);
      if (company.taxId !== request.taxId) throw new DomainError('auth.alreadyMember');
      return;
    }
    await transaction.create('users', userId, {
      name: request.userName,
      email,
      role: 'manager',
      active: true,
      erasedAt: null,
    });
    await transaction.create('companies', companyId, {
      name: request.companyName,
      taxId: request.taxId,
      city: '',
      phone: '',
      email,
      timeZone: DEFAULT_TIME_ZONE,
      paymentTermsDays: DEFAULT_PAYMENT_TERMS_DAYS,
      quoteValidityDays: DEFAULT_QUOTE_VALIDITY_DAYS,
      requireCiot: false,
      pixKey: null,
    });
    await transaction.create('companyRates', companyId, {
      ratePerKm: 0,
      ratePerTon: 0,
      adValoremPct: 0,
      feesCents: 0,
    });
  });

  await copyClaimsFromUser(context, userId);
  return { companyId };
});
