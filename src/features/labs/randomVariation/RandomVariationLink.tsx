import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { LabSetup } from '../../../experiments/labSetup';
import { REPEAT_COUNT } from '../../../experiments/repeatedSamples';
import type { RouteParams } from '../../../navigation/routes';
import { LinkCard } from '../../../ui/controls/LinkCard';

export function RandomVariationLink({ setup }: { setup: LabSetup }): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  return (
    <LinkCard
      illustration="dotPlot"
      caption="Random variation"
      title={`Repeat it ${REPEAT_COUNT} times`}
      onPress={() => navigation.navigate('RandomVariation', { setup })}
    />
  );
}
