export const finance = { errors: {} };
