import type { invoices as english } from '../en/invoices';

export const invoices: typeof english = { errors: {} };
