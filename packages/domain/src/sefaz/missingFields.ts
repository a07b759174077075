/** A value that a tax document needs. The app shows the translation at `sefaz.missingFields.<field>`. */
export interface MissingField {
  field: string;
  /** The record whose form has the field. */
  collection: 'fiscalSettings' | 'customers' | 'loads' | 'trips' | 'vehicles' | 'drivers' | 'aggregates';
  id: string;
  /** The record as users see it, such as a name or a plate. */
  recordName: string;
}
