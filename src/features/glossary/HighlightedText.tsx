import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { MatchRange } from '../../content/searchGlossary';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';

interface HighlightedTextProps {
  text: string;
  /** Ascending and not overlapping. */
  ranges: readonly MatchRange[];
}

/** Inline content for an AppText, whose font it inherits. */
export function HighlightedText({ text, ranges }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(index === 0 ? 0 : ranges[index - 1].end, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { color: colors.text, backgroundColor: colors.highlight },
}));
