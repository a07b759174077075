import { type ConnectionTestResult, DomainError, PERMISSIONS } from '@eixo/domain';
import * as z from 'zod';

import { defineMemberCallable } from '../core/callable';

export const testFiscalConnection = defineMemberCallable(
  { roles: PERMISSIONS.fiscalSettings.write, requestSchema: z.object({}) },
  async ({ fiscalGateway, actor, readRecords }): Promise<ConnectionTestResult> => {
    const settings = await readRecords((transaction) => transaction.find('fiscalSettings', actor.companyId));
    if (!settings?.certificate || settings.address.state === '') throw new DomainError('sefaz.notTestable');
    return fiscalGateway.checkService(actor.companyId);
  },
);
