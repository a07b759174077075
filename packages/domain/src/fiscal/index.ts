export * from './billing';
export * from './issuance';
export * from './requests';
export * from './schemas';
