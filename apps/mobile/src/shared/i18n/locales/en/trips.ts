export const trips = { errors: {} };
