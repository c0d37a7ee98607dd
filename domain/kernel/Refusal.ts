export type RefusalValues = Record<string, string | number>;

export interface RefusalDetails {
  /** Stable; the app finds the sentence for it under `refusals` in a feature's locales. */
  code: string;
  /** The input field that the sentence belongs beside, as a dotted path. */
  field?: string;
  /** Values that the sentence mentions. */
  values?: RefusalValues;
}

/** A request that a business rule turns down, as opposed to a fault. */
export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(
    readonly code: string,
    more: Omit<RefusalDetails, 'code'> = {},
  ) {
    super(code);
    this.name = 'Refusal';
    this.details = {code, ...more};
  }
}
