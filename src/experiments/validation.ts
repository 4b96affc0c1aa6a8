import * as v from 'valibot';

import { formatInteger } from '../format/formatNumber';

export function createIntegerSchema(
  min: number,
  max: number,
  message = `Enter ${formatInteger(min)} to ${formatInteger(max)}`,
): v.GenericSchema<number> {
  return v.custom<number>(value => isIntegerInRange(value, min, max), message);
}

/** One check for the whole array: a schema run per item would dominate loading the history. */
export function createIntegerArraySchema(min: number, max: number): v.GenericSchema<number[]> {
  return v.custom<number[]>(
    values => Array.isArray(values) && values.every(value => isIntegerInRange(value, min, max)),
    `Choose numbers from ${min} to ${max}`,
  );
}

function isIntegerInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

export function hasDistinctItems<Item>(items: Item[]): boolean {
  return new Set(items).size === items.length;
}
