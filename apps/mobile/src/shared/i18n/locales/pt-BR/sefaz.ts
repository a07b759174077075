import type { sefaz as english } from '../en/sefaz';

export const sefaz: typeof english = { errors: {} };
