import * as v from 'valibot';
import { createCatalog } from './createCatalog';

const schema = v.object({ id: v.string(), count: v.number() });
const sources = [
  { id: 'valid', count: 1 },
  { id: 'invalid', count: 'one' },
];

test('findById validates only the requested source', () => {
  expect(createCatalog(schema, sources).findById('valid')).toEqual({ id: 'valid', count: 1 });
});

test('findById returns undefined for an unknown id', () => {
  expect(createCatalog(schema, sources).findById('removed')).toBeUndefined();
});

test('findById returns the same object on every call', () => {
  const catalog = createCatalog(schema, sources);

  expect(catalog.findById('valid')).toBe(catalog.findById('valid'));
});

test('getAll throws when a source fails validation', () => {
  expect(createCatalog(schema, sources).getAll).toThrow(v.ValiError);
});
