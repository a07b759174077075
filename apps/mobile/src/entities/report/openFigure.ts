import type { ReportFigure } from '@eixo/domain';
import { router } from 'expo-router';

/** Opens the records behind a figure. */
export function openFigure(figure: ReportFigure): void {
  router.push({ pathname: '/reports/records', params: figure });
}
