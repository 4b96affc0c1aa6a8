import { type ReactElement, useState } from 'react';
import type { DieParams } from '../../../experiments/labs/die';
import { DieFacePicker } from '../../../ui/diagrams/DieFacePicker';
import { Card } from '../../../ui/layout/Card';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { EventField } from './EventField';
import { SetupForm } from './SetupForm';
import { validateSetup } from './validateSetup';

export function DieSetup({ initialParams }: { initialParams: DieParams }): ReactElement {
  const { isTablet } = useWindowClass();
  const [faces, setFaces] = useState(initialParams.faces);
  const { lab, errors } = validateSetup({ labType: 'die', params: { faces } });
  return (
    <SetupForm lab={lab}>
      <Card title="Tap the faces that count">
        <DieFacePicker selectedFaces={faces} onChange={setFaces} dieSize={isTablet ? 104 : 52} />
        <EventField lab={lab} errorMessage={errors.faces} />
      </Card>
    </SetupForm>
  );
}
