import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type GlossaryTerm, getGlossaryTerms } from '../../content/glossary';
import { findLesson } from '../../content/lessons';
import { searchGlossary } from '../../content/searchGlossary';
import type { ScreenProps } from '../../navigation/routes';
import { ListRow } from '../../ui/controls/ListRow';
import { LessonLinkCard } from '../../ui/course/LessonLinkCard';
import { TermSheet } from '../../ui/course/TermSheet';
import { StatusMessage } from '../../ui/feedback/StatusMessage';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { ListCard } from '../../ui/layout/ListCard';
import { Screen } from '../../ui/layout/Screen';
import { AppText } from '../../ui/text/AppText';
import { HighlightedText } from './HighlightedText';
import { SearchField } from './SearchField';

function formatMatchCount(matchCount: number): string {
  if (matchCount === 0) {
    return 'No terms found';
  }
  return matchCount === 1 ? '1 term found' : `${matchCount} terms found`;
}

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedTerm, setSelectedTerm] = useState<GlossaryTerm>();
  const matches = searchGlossary(getGlossaryTerms(), query);
  const relatedLesson = selectedTerm && findLesson(selectedTerm.lessonId);
  useAnnouncement(query === '' ? undefined : formatMatchCount(matches.length));

  function openLesson(lessonId: string): void {
    setSelectedTerm(undefined);
    navigation.navigate('Lesson', { lessonId });
  }

  return (
    <Screen>
      <SearchField query={query} onChangeQuery={setQuery} />
      {matches.length === 0 ? (
        // The wrapper stops the message from centering itself behind the keyboard.
        <View>
          <StatusMessage
            illustration="glossary"
            title={formatMatchCount(0)}
            message="Check the spelling, or try a shorter word."
          />
        </View>
      ) : (
        <ListCard>
          {matches.map(({ term, nameRanges, definitionRanges }) => (
            <ListRow
              key={term.id}
              aria-label={`${term.term}: ${term.definition}`}
              onPress={() => setSelectedTerm(term)}
            >
              <AppText preset="bodyStrong">
                <HighlightedText text={term.term} ranges={nameRanges} />
              </AppText>
              <AppText preset="caption" color="textMuted">
                <HighlightedText text={term.definition} ranges={definitionRanges} />
              </AppText>
            </ListRow>
          ))}
        </ListCard>
      )}
      {selectedTerm && (
        <TermSheet term={selectedTerm} onClose={() => setSelectedTerm(undefined)}>
          {relatedLesson && (
            <LessonLinkCard lesson={relatedLesson} onPress={() => openLesson(relatedLesson.id)} />
          )}
        </TermSheet>
      )}
    </Screen>
  );
}
