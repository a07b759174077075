export const LIMITS = {
  invoiceKeysPerLoad: 2_000,
  loadsPerTrip: 200,
  stopsPerTrip: 100,
  photosPerRecord: 10,
  photoBytes: 900_000,
  photoLongestSidePixels: 1_600,
  nameLength: 200,
  noteLength: 2_000,
  importedFileBytes: 5_000_000,
  amountCents: 100_000_000_000,
  quantity: 100_000_000,
  emailsPerCompanyPerDay: 500,
} as const;
