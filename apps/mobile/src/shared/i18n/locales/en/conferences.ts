export const conferences = { errors: {} };
