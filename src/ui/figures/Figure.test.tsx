import { render, screen } from '@testing-library/react-native';
import { getChallenges } from '../../content/challenges';
import { getLessons } from '../../content/lessons';
import { Figure } from './Figure';

const steps = [
  ...getLessons().flatMap(lesson => lesson.steps),
  ...getChallenges().flatMap(challenge => challenge.questions),
];
const figures = steps.flatMap(step => [step.figure, step.explanationFigure]).filter(Boolean);

test.each(figures)('renders $kind figure $# as one image named by its description', figure => {
  render(<Figure figure={figure} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(figure.description);
});
