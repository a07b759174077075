import type { CaptureService } from '@/shared/services';

export function createFakeCapture(): CaptureService {
  return {};
}
