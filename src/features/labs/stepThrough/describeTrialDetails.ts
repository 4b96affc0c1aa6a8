import { groups } from 'd3-array';
import type { Trial } from '../../../experiments/experiment';
import type { CountedTrial } from '../../../experiments/simulation';

function listObjects(trial: Trial): string[] {
  switch (trial.labType) {
    case 'twoDice':
      return trial.faces.map(face => `a ${face}`);
    case 'cards':
      return trial.cards.map(({ rank, suit }) => `${rank} of ${suit}s`);
    case 'ballBag':
      return groups(trial.balls, ball => ball.color).map(
        ([color, balls]) => `${balls.length} ${color}`,
      );
    default:
      return [];
  }
}

/** What the picture of a trial shows beyond its caption, for screen readers. */
export function describeTrialDetails({ trial, isSuccess }: CountedTrial): string {
  const objects = listObjects(trial);
  const verdict = isSuccess ? 'Your event happened.' : 'Your event did not happen.';
  return objects.length === 0 ? verdict : `Shows ${objects.join(', ')}. ${verdict}`;
}
