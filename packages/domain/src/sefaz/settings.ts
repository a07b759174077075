import type * as z from 'zod';

import { recordSchema } from '../core';
import { fiscalEnvironmentSchema } from '../fiscal/schemas';

/** Its `id` equals its `companyId`. */
export const fiscalSettingsSchema = recordSchema.extend({ environment: fiscalEnvironmentSchema });
export type FiscalSettings = z.infer<typeof fiscalSettingsSchema>;
