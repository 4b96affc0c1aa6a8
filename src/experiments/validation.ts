// Each schema here is one step rather than a pipe or a schema per item: Review validates up to
// 10,000 stored runs, and on Hermes valibot's cost per step would dominate that.
import * as v from 'valibot';

import { formatInteger } from '../format/formatNumber';

export const proportionSchema = v.custom<number>(
  value => typeof value === 'number' && value >= 0 && value <= 1,
  'Expected a number from 0 to 1',
);

export function createIntegerSchema(
  min: number,
  max: number,
  message = `Enter ${formatInteger(min)} to ${formatInteger(max)}`,
): v.GenericSchema<number> {
  return v.custom<number>(value => areIntegersInRange([value], min, max), message);
}

export function createIntegerArraySchema(min: number, max: number): v.GenericSchema<number[]> {
  return v.custom<number[]>(
    values => Array.isArray(values) && areIntegersInRange(values, min, max),
    `Choose numbers from ${min} to ${max}`,
  );
}

function areIntegersInRange(values: readonly unknown[], min: number, max: number): boolean {
  const { isInteger } = Number;
  for (let index = values.length - 1; index >= 0; index--) {
    const value = values[index];
    if (typeof value !== 'number' || !isInteger(value) || value < min || value > max) {
      return false;
    }
  }
  return true;
}

export function hasDistinctItems<Item>(items: Item[]): boolean {
  return new Set(items).size === items.length;
}
