import * as v from 'valibot';
import { createCatalog } from './createCatalog';
import { idSchema, textSchema } from './fieldSchemas';
import glossaryTerms from './glossaryTerms.json';

const glossaryTermSchema = v.strictObject({
  id: idSchema,
  term: textSchema,
  definition: textSchema,
  example: textSchema,
  formulaLines: v.optional(v.array(textSchema)),
  lessonId: idSchema,
});

export type GlossaryTerm = v.InferOutput<typeof glossaryTermSchema>;

const catalog = createCatalog(glossaryTermSchema, glossaryTerms);

/** Returns every term in alphabetical order. */
export const getGlossaryTerms = catalog.getAll;
export const findGlossaryTerm = catalog.findById;
