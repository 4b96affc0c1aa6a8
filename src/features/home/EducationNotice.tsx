import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/Button';
import { Note } from '../../ui/feedback/Note';
import { Card } from '../../ui/layout/Card';
import { AppText } from '../../ui/text/AppText';

/** The full explanation, shown until the learner acknowledges it. */
export function EducationNoticeCard({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <Card title="For education only">
      <AppText color="textMuted">
        The dice, cards and roulette wheel are mathematical models. There is no real money, and
        nothing here predicts a result. Your progress stays on this device.
      </AppText>
      <Button label="Got it" variant="secondary" onPress={onDismiss} />
    </Card>
  );
}

export function EducationNoticeLine(): ReactElement {
  return <Note icon={GraduationCap} text="For education only. No real money is involved." />;
}
