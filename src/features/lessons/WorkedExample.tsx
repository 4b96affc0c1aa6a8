import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { RevealedSection } from '../../ui/course/StepScreen';
import { Badge } from '../../ui/feedback/Badge';
import { Note } from '../../ui/feedback/Note';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { Card } from '../../ui/layout/Card';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../ui/theme/dimensions';

interface WorkedExampleProps {
  lines: readonly { text: string; math?: string }[];
  revealedLineCount: number;
}

export function WorkedExample({ lines, revealedLineCount }: WorkedExampleProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useWindowClass();
  const [initialLineCount] = useState(revealedLineCount);
  const newLine = revealedLineCount > initialLineCount ? lines[revealedLineCount - 1] : undefined;
  useAnnouncement(newLine && `${newLine.text} ${newLine.math ?? ''}`);

  return (
    <>
      {lines.slice(0, revealedLineCount).map((line, index) => (
        <RevealedSection key={index} scrollsIntoView={line === newLine}>
          <Card style={styles.line}>
            <Badge label={String(index + 1)} tone="primary" />
            <View accessible style={styles.working}>
              <AppText>{line.text}</AppText>
              {line.math !== undefined && (
                <AppText preset={isNarrow ? 'formulaSmall' : 'formula'} color="primary">
                  {line.math}
                </AppText>
              )}
            </View>
          </Card>
        </RevealedSection>
      ))}
      {revealedLineCount < lines.length && (
        <View style={styles.hiddenLine}>
          <Note
            icon={Pencil}
            text={
              revealedLineCount === 0
                ? 'Try it yourself first. How would you start?'
                : `What comes next? Line ${revealedLineCount + 1} of ${lines.length}.`
            }
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: SPACING.md },
  working: { flex: 1, gap: SPACING.xs },
  hiddenLine: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.lg,
    borderColor: colors.borderStrong,
  },
}));
