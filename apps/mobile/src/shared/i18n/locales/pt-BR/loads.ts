import type { loads as english } from '../en/loads';

export const loads: typeof english = { errors: {} };
