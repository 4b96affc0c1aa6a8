import * as v from 'valibot';

export const textSchema = v.pipe(v.string(), v.nonEmpty());

/** Stored progress refers to content by id, so a released id must never change. */
export const idSchema = v.pipe(v.string(), v.slug());
