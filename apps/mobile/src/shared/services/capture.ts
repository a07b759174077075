export type CaptureService = object;
