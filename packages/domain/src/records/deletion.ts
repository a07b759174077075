import * as z from 'zod';

import { idSchema } from '../core';

export const deleteRecordRequestSchema = z.object({
  collection: z.enum([
    'customers',
    'aggregates',
    'drivers',
    'vehicles',
    'maintenancePlans',
    'quotes',
    'loads',
  ]),
  id: idSchema,
});
export type DeleteRecordRequest = z.infer<typeof deleteRecordRequestSchema>;
