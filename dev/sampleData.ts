import { LOCAL_DATE_FORMAT } from '@/domain/dates';
import { calculateMeasurement } from '@/domain/followUp/measurements';
import { createEmptyInputs } from '@/domain/form/formState';
import { roundHalfUp } from '@/domain/rounding';
import type { Individual, IndividualHistory, LocalDate } from '@/domain/types';
import moment from 'moment';

const LABELS = [
  'Patient A',
  'Ayşe K.',
  'J. Moreau',
  'Lucía R.',
  'M. Rossi',
  'İpek Ç.',
  'K. Müller',
];
const SPAN_DAYS = 4 * 365;

function repeatCount(individualCount: number, measurementCount: number): number[] {
  return Array.from({ length: individualCount }, () => measurementCount);
}

/** The measurement count of each individual. */
export const SAMPLE_SIZES = {
  small: [8, 3, 12, 5, 6, 1, 0],
  usual: repeatCount(25, 10),
  tenfold: repeatCount(250, 10),
  clinic: [2000, ...repeatCount(500, 40)],
};
export type SampleSize = keyof typeof SAMPLE_SIZES;

function createSampleHistory(
  index: number,
  measurementCount: number,
  lastDate: LocalDate,
): IndividualHistory {
  const lastMoment = moment(lastDate).subtract(2 + index * 5, 'days');
  const createdAt = lastMoment.toISOString();
  const cycle = Math.floor(index / LABELS.length);
  const individual: Individual = {
    id: `sample-${index}`,
    label: `${LABELS[index % LABELS.length]}${cycle > 0 ? ` ${cycle + 1}` : ''}`,
    sex: index % 2 === 0 ? 'male' : 'female',
    birthYear: 1958 + ((index * 7) % 20),
    notes: '',
    createdAt,
    updatedAt: createdAt,
  };
  const lastCreatinine = [1.55, 0.95, 2.6, 0.7, 1.8][index % 5] ?? 1;

  const measurements = Array.from({ length: measurementCount }, (_, ordinal) => {
    const elapsedFraction = (measurementCount - 1 - ordinal) / measurementCount;
    const creatinine =
      lastCreatinine * (1 - 0.3 * elapsedFraction + 0.025 * Math.sin(ordinal * 2.1 + index));
    return calculateMeasurement(individual, {
      id: `${individual.id}-${ordinal}`,
      date: lastMoment
        .clone()
        .subtract(Math.round(elapsedFraction * SPAN_DAYS), 'days')
        .format(LOCAL_DATE_FORMAT),
      module: ordinal % 4 === 2 ? 'all' : 'ckdepi2021cr',
      inputs: {
        ...createEmptyInputs('mg/dL'),
        creatinineMgDl: roundHalfUp(creatinine, 2),
        weightKg: ordinal % 4 === 2 ? 74 : null,
      },
      createdAt,
    });
  });
  return { individual, measurements };
}

/** Deterministic for a given `size` and `lastDate`. */
export function createSampleHistories(size: SampleSize, lastDate: LocalDate): IndividualHistory[] {
  return SAMPLE_SIZES[size].map((measurementCount, index) =>
    createSampleHistory(index, measurementCount, lastDate),
  );
}
