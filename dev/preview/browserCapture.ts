import type { CaptureService } from '@/shared/services';

export const browserCapture: CaptureService = {};
