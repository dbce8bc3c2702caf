import type { SeriesSourceSettings } from '@phusa/core';

export type SampleSeries = Omit<SeriesSourceSettings, 'kind'> & {
  id: string;
  name: string;
  /** Returns the made-up value of the period `age` periods ago. */
  getValue: (age: number) => string;
};

export const SAMPLE_SERIES: SampleSeries[] = [
  {
    id: 'CPIAUCSL',
    name: 'CPI, y/y (sample)',
    nameVi: 'CPI cùng kỳ (mẫu)',
    unit: '%',
    frequency: 'Monthly',
    transform: 'YearOnYear',
    getValue: age => (330 - 0.7 * age + 0.3 * Math.sin(age)).toFixed(3),
  },
  {
    id: 'DGS10',
    name: '10-year yield (sample)',
    nameVi: 'Lợi suất 10 năm (mẫu)',
    unit: '%',
    frequency: 'Daily',
    transform: 'Level',
    getValue: age => (4.2 + 0.05 * Math.sin(age)).toFixed(2),
  },
  {
    id: 'PAYEMS',
    name: 'Payrolls (sample)',
    nameVi: 'Việc làm mới (mẫu)',
    unit: 'K',
    frequency: 'Monthly',
    transform: 'Change',
    getValue: age => (160_000 - 120 * age + 30 * Math.cos(age)).toFixed(0),
  },
  {
    id: 'UNRATE',
    name: 'Unemployment (sample)',
    nameVi: 'Thất nghiệp (mẫu)',
    unit: '%',
    frequency: 'Monthly',
    transform: 'Level',
    getValue: age => (4.2 + 0.1 * Math.cos(age)).toFixed(1),
  },
];
