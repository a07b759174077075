export * from './FigureLineCard';
export * from './figureQueries';
export * from './HistoryNotice';
export type { LedgerScope } from './ledger';
export * from './openFigure';
export * from './queries';
export * from './usePeriodText';
