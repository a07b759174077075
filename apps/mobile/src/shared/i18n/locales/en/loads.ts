export const loads = { errors: {} };
