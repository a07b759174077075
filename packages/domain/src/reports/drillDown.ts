import * as z from 'zod';

import { calendarDateSchema, idSchema } from '../core';
import { AGING_BUCKETS, QUOTE_OUTCOMES } from './figures';
import { REPORT_BASES } from './periods';

const periodShape = { startDate: calendarDateSchema, endDate: calendarDateSchema };
const ledgerShape = { ...periodShape, basis: z.enum(REPORT_BASES) };

/** Identifies one figure of a report. Every value is a string, so that it fits a route's parameters. */
export const reportFigureSchema = z.discriminatedUnion('figure', [
  z.object({ figure: z.enum(['revenue', 'costs', 'unlinkedRevenue']), ...ledgerShape }),
  z.object({ figure: z.literal('customerRevenue'), customerId: idSchema, ...ledgerShape }),
  z.object({ figure: z.literal('vehicleCosts'), vehicleId: idSchema, ...ledgerShape }),
  z.object({ figure: z.literal('vehicleDistance'), vehicleId: idSchema, ...ledgerShape }),
  z.object({ figure: z.literal('trips'), ...periodShape }),
  z.object({ figure: z.literal('quotes'), outcome: z.enum(QUOTE_OUTCOMES), ...periodShape }),
  z.object({ figure: z.literal('aging'), bucket: z.enum(AGING_BUCKETS) }),
]);
export type ReportFigure = z.infer<typeof reportFigureSchema>;
