const KIDNEY_OUTLINE =
  'M52 18.5C35 18.5 23 33.5 23 51.5C23 68 33 81 47 81C56 81 62.5 75 62.5 67.5C62.5 59.5 54 58 54 50.5C54 42.5 68.5 44 68.5 32C68.5 24 61.5 18.5 52 18.5Z';

/** Wound opposite to the outline, so they are holes under either fill rule. */
const RENAL_PYRAMIDS = [
  'M47.9 42.6L42.3 36.3A3.3 3.3 0 1 1 47.8 32.9L50.4 41.1A1.5 1.5 0 0 1 47.9 42.6Z',
  'M45 51.5L36.6 53.3A3.3 3.3 0 1 1 36.6 46.8L45 48.6A1.5 1.5 0 0 1 45 51.5Z',
  'M49.8 58.9L46.9 66.9A3.3 3.3 0 1 1 41.5 63.3L47.4 57.3A1.5 1.5 0 0 1 49.8 58.9Z',
];

/**
 * The kidney mark, laid out for a square tile in the accent's `brand` color. Draw the ureter first,
 * with round caps: the kidney covers its start. Run `npm run assets` after a change.
 */
export const BRAND_MARK = {
  viewBoxSize: 100,
  kidneyPath: [KIDNEY_OUTLINE, ...RENAL_PYRAMIDS].join(''),
  ureterPath: 'M53.5 50.3C66.5 50.3 74 55.5 74 66.5V78',
  ureterStrokeWidth: 6.5,
  ureterOpacity: 0.72,
} as const;
