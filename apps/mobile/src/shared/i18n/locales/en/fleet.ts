export const fleet = { errors: {} };
