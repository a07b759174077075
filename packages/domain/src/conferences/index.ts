export * from './comparison';
export * from './photos';
export * from './recordConference';
export * from './scans';
export * from './schemas';
