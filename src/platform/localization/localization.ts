export interface Localization {
  /** A BCP 47 tag, such as `en-US`. */
  locale: string;
  /** The ISO 4217 code of the device's region. */
  currency: string;
}
