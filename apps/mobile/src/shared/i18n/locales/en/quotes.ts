export const quotes = { errors: {} };
