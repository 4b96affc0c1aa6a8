import { COMPARISON_LABELS, type Comparison } from '../comparison';
import type { Experiment } from '../experiment';
import { capitalizeText, formatNumberWord, inflectNoun, type Noun } from '../wording';

export interface CountEvent {
  comparison: Comparison;
  count: number;
}

export function describeCountEvent(
  event: CountEvent,
  drawCount: number,
  noun: Noun,
): Pick<Experiment, 'eventLabel' | 'estimatePrompt'> {
  if (drawCount > 1 && event.count === drawCount && event.comparison !== 'atMost') {
    const subject = formatAllDraws(drawCount);
    const predicate = noun.adjective ?? noun.plural;
    return {
      eventLabel: capitalizeText(`${subject} ${predicate}`),
      estimatePrompt: `How often will ${subject} be ${predicate}?`,
    };
  }
  const phrase = formatCountPhrase(event, drawCount, noun);
  return {
    eventLabel: capitalizeText(phrase),
    estimatePrompt: `How often will you draw ${phrase}?`,
  };
}

/** "both" or "all three" */
export function formatAllDraws(drawCount: number): string {
  return drawCount === 2 ? 'both' : `all ${formatNumberWord(drawCount)}`;
}

function formatCountPhrase(
  { comparison, count }: CountEvent,
  drawCount: number,
  noun: Noun,
): string {
  if (count === 0) {
    return comparison === 'atLeast' ? `any number of ${noun.plural}` : `no ${noun.plural}`;
  }
  if (drawCount === 1 && comparison !== 'atMost') {
    return `${/^[aeiou]/.test(noun.singular) ? 'an' : 'a'} ${noun.singular}`;
  }
  const comparisonText = COMPARISON_LABELS[comparison].toLowerCase();
  return `${comparisonText} ${formatNumberWord(count)} ${inflectNoun(noun, count)}`;
}
