import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { BallBagSetup } from './ballBag/BallBagSetup';
import { BinarySetup } from './BinarySetup';
import { CardsSetup } from './cards/CardsSetup';
import { DieSetup } from './DieSetup';
import { TwoDiceSetup } from './TwoDiceSetup';
import { WeightedSetup } from './weighted/WeightedSetup';

export function LabSetupScreen({ route }: ScreenProps<'LabSetup'>): ReactElement {
  const { labType, params } = route.params.setup;
  switch (labType) {
    case 'binary':
      return <BinarySetup initialParams={params} />;
    case 'die':
      return <DieSetup initialParams={params} />;
    case 'twoDice':
      return <TwoDiceSetup initialParams={params} />;
    case 'cards':
      return <CardsSetup initialParams={params} />;
    case 'ballBag':
      return <BallBagSetup initialParams={params} />;
    case 'weighted':
      return <WeightedSetup initialParams={params} />;
  }
}
