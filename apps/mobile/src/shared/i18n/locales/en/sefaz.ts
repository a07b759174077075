export const sefaz = { errors: {} };
