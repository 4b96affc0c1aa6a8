import * as v from 'valibot';

interface Source {
  id: string;
}

interface Catalog<Item> {
  getAll(): Item[];
  findById(id: string): Item | undefined;
}

/** Validates each JSON source on first access, so that app start parses only what it displays. */
export function createCatalog<Item>(
  schema: v.GenericSchema<unknown, Item>,
  sources: readonly Source[],
): Catalog<Item> {
  const cache = new Map<Source, Item>();

  function parseSource(source: Source): Item {
    const item = cache.get(source) ?? v.parse(schema, source);
    cache.set(source, item);
    return item;
  }

  return {
    getAll: () => sources.map(parseSource),
    findById: id => {
      const source = sources.find(candidate => candidate.id === id);
      return source && parseSource(source);
    },
  };
}
