export * from './fiscalText';
export * from './missingFields';
export * from './missingSettings';
export * from './numbering';
export * from './settings';
export * from './stateBorders';
export * from './taxes';
export * from './updateFiscalSettings';
