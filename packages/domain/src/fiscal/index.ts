export * from './billing';
export * from './issuance';
export * from './printouts';
export * from './requests';
export * from './schemas';
