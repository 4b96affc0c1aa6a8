import { render, screen } from '@testing-library/react-native';
import { DataTable } from './DataTable';

test('labels each value of a row with its column heading', () => {
  render(<DataTable header={['', 'Late', 'On time']} rows={[['Cycled', '6', '24']]} />);

  expect(screen.getByRole('row', { name: 'Cycled, Late 6, On time 24' })).toBeOnTheScreen();
});
