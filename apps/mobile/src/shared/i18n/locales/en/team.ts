export const team = { errors: {} };
