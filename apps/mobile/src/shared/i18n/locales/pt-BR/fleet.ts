import type { fleet as english } from '../en/fleet';

export const fleet: typeof english = { errors: {} };
