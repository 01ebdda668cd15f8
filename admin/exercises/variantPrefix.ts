/** The form path to the fields that an exercise and its easier variant both have. */
export type VariantPrefix = '' | 'easierVariant.';
