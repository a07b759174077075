import type { fiscal as english } from '../en/fiscal';

export const fiscal: typeof english = { errors: {} };
