export interface Position {
  latitude: number;
  longitude: number;
  /** The city and state, or the coordinates when the device cannot name the place. */
  place: string;
}

/** `unavailable` means that location is switched off on the device, or that the provider failed. */
export type LocationResult =
  ({ status: 'position' } & Position) | { status: 'denied' | 'timeout' | 'unavailable' };

export interface LocationService {
  /** Asks for the foreground permission when the user has not decided yet. */
  getCurrentPosition(): Promise<LocationResult>;
}
