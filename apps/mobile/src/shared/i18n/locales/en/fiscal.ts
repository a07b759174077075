export const fiscal = { errors: {} };
