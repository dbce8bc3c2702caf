/** A seedling on river silt ("phù sa"). The app and the icon script both draw from this. */
export const BRAND_MARK = {
  viewBoxSize: 96,
  leavesPath:
    'M49 53C49 32 59 15 79 12C80 34 69 51 49 53ZM44 53C29 52 20 42 19 27C35 28 44 38 44 53Z',
  wavesPath: 'M14 67q8.5-7 17 0t17 0t17 0t17 0M31 80q8.5 7 17 0t17 0',
  waveStrokeWidth: 6,
} as const;
