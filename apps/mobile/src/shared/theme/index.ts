export * from './palette';
export * from './ThemeProvider';
