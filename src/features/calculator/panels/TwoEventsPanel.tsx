import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../../ui/feedback/useAnnouncement';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { solveTwoEvents, type TwoEventsInput } from '../modes/twoEvents';
import { QUESTION_LABELS, type TwoEventsResult } from '../modes/twoEventsResult';
import type { TwoEventsQuestion } from '../modes/twoEventsWorking';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { TwoEventsCards } from '../pictures/TwoEventsCards';
import { ProbabilityAnswerCard } from '../ProbabilityAnswerCard';
import { QuestionTiles } from './QuestionTiles';
import { TwoEventsForm } from './TwoEventsForm';

function UndefinedConditionalCard({ question }: { question: TwoEventsQuestion }): ReactElement {
  const title = `${QUESTION_LABELS[question]} is undefined`;
  const condition = question === 'aGivenB' ? 'B' : 'A';
  useAnnouncement(title);
  return (
    <Card title={title}>
      <AppText color="textMuted">
        {`${condition} has probability 0, so there are no cases to look among. The formula would divide by 0.`}
      </AppText>
    </Card>
  );
}

function RelationshipCard({ result }: { result: TwoEventsResult }): ReactElement {
  return (
    <Card title="How A and B relate">
      {[result.independence, result.exclusivity].map(({ title, reason }) => (
        <View key={title} accessible>
          <AppText preset="bodyStrong" color="primary">
            {title}
          </AppText>
          <AppText color="textMuted">{reason}</AppText>
        </View>
      ))}
    </Card>
  );
}

export function TwoEventsPanel({ input, onChange }: PanelProps<TwoEventsInput>): ReactElement {
  const [question, setQuestion] = useState<TwoEventsQuestion>('union');
  const { messages, result } = solveTwoEvents(input);
  const answer = result?.answers[question];
  return (
    <PanelLayout
      form={<TwoEventsForm input={input} messages={messages} onChange={onChange} />}
      answer={
        result && (
          <>
            <QuestionTiles
              answers={result.answers}
              selectedQuestion={question}
              onSelect={setQuestion}
            />
            {answer ? (
              <ProbabilityAnswerCard answer={answer} />
            ) : (
              <UndefinedConditionalCard question={question} />
            )}
            <RelationshipCard result={result} />
          </>
        )
      }
      pictures={result && <TwoEventsCards result={result} question={question} />}
    />
  );
}
