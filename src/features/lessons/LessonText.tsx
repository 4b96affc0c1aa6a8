import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type GlossaryTerm, findGlossaryTerm } from '../../content/glossary';
import { parseGlossaryLinks } from '../../content/parseGlossaryLinks';
import { TermSheet } from '../../ui/course/TermSheet';
import { AppText } from '../../ui/text/AppText';

/** Paragraphs whose glossary terms open their definition over the lesson. */
export function LessonText({ body }: { body: string }): ReactElement {
  const [openTerm, setOpenTerm] = useState<GlossaryTerm>();
  return (
    <>
      {body.split('\n\n').map(paragraph => (
        <AppText key={paragraph}>
          {parseGlossaryLinks(paragraph).map(({ text, termId }, index) =>
            termId === undefined ? (
              text
            ) : (
              <AppText
                key={index}
                role="link"
                preset="bodyStrong"
                color="primary"
                style={styles.link}
                onPress={() => setOpenTerm(findGlossaryTerm(termId))}
              >
                {text}
              </AppText>
            ),
          )}
        </AppText>
      ))}
      {openTerm && <TermSheet term={openTerm} onClose={() => setOpenTerm(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
