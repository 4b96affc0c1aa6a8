import { type ReactElement, type ReactNode, useEffect } from 'react';
import { announceMessage } from '../../ui/feedback/useAnnouncement';
import { Card } from '../../ui/layout/Card';
import { AppText } from '../../ui/text/AppText';
import { FormulaBlock } from '../../ui/text/FormulaBlock';
import { indentWorking } from './indentWorking';
import { StatisticRow } from './Statistic';

/** Long enough that the answer does not interrupt the screen reader's echo of each key. */
const ANNOUNCEMENT_DELAY_MS = 700;

interface AnswerCardProps {
  title: string;
  /** The answer as the screen reader announces it. */
  summary: string;
  workingLines: readonly string[];
  children: ReactNode;
}

export function AnswerCard({
  title,
  summary,
  workingLines,
  children,
}: AnswerCardProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => announceMessage(`${title}: ${summary}`), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title, summary]);

  return (
    <Card>
      <AppText role="heading" preset="label" color="textMuted">
        {title}
      </AppText>
      <StatisticRow>{children}</StatisticRow>
      <FormulaBlock lines={indentWorking(workingLines)} />
    </Card>
  );
}
