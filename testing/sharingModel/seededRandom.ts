import fc from 'fast-check';

export interface SeededRandom {
  pickOne<Value>(values: readonly Value[]): Value;
  pickSubset<Value>(values: readonly Value[]): Value[];
}

const SAMPLE_COUNT = 2000;

export function createSeededRandom(seed: number): SeededRandom {
  const samples = fc.sample(fc.nat(), { seed, numRuns: SAMPLE_COUNT, unbiased: true });

  function pickOne<Value>(values: readonly Value[]): Value {
    const value = values[(samples.pop() ?? NaN) % values.length];
    if (value === undefined) {
      throw new Error(`values is empty, or all ${SAMPLE_COUNT} samples are used`);
    }
    return value;
  }

  return { pickOne, pickSubset: values => values.filter(() => pickOne([true, false])) };
}
