import { createCatalog } from './createCatalog';
import countingOutcomes from './lessons/counting-outcomes.json';
import howLikely from './lessons/how-likely.json';
import { lessonSchema } from './lessonSchema';

const catalog = createCatalog(lessonSchema, [howLikely, countingOutcomes]);

/** Returns every lesson in course order. */
export const getLessons = catalog.getAll;
export const findLesson = catalog.findById;
