import type { CaptureService } from '@/shared/services';

export const deviceCapture: CaptureService = {};
