import type { conferences as english } from '../en/conferences';

export const conferences: typeof english = { errors: {} };
