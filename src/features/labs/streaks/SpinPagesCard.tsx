import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEventPockets } from '../../../experiments/labs/roulette';
import { getPageRange, SPINS_PER_PAGE } from '../../../experiments/streakPages';
import type { StreakRun } from '../../../experiments/streakRun';
import type { SpinSequence } from '../../../experiments/streakSchema';
import { formatInteger } from '../../../format/formatNumber';
import { IconButton } from '../../../ui/controls/IconButton';
import { ValueSlider } from '../../../ui/controls/ValueSlider';
import { Note } from '../../../ui/feedback/Note';
import { announceMessage } from '../../../ui/feedback/useAnnouncement';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { SPACING } from '../../../ui/theme/dimensions';
import { getSpinPage } from './spinPage';
import { SpinStrip } from './SpinStrip';

const COLUMN_COUNT = 20;
const SHORT_SEQUENCE = { maxSpinCount: 50, columnCount: 10 };

interface SpinPagesCardProps {
  run: StreakRun;
  /** The spins that can be paged through. They include the whole longest run. */
  spins: SpinSequence;
}

/** Draws one page at a time, so its cost does not depend on the length of the sequence. */
export function SpinPagesCard({ run, spins }: SpinPagesCardProps): ReactElement {
  const spinCount = spins.encodedPockets.length;
  const { firstPageIndex, lastPageIndex } = getPageRange(spins.startIndex, spinCount);
  const runPageIndex = getPageRange(run.streak.longestRunStartIndex, run.longestRun).firstPageIndex;
  const [pageIndex, setPageIndex] = useState(runPageIndex);
  const page = getSpinPage(run, spins, pageIndex);
  const columnCount =
    run.sampleSize <= SHORT_SEQUENCE.maxSpinCount ? SHORT_SEQUENCE.columnCount : COLUMN_COUNT;

  function openPage(nextPageIndex: number): void {
    setPageIndex(nextPageIndex);
    announceMessage(getSpinPage(run, spins, nextPageIndex).description);
  }

  return (
    <Card
      title={`${formatInteger(run.sampleSize)} spins, in order`}
      titleAccessory={
        run.sampleSize > SPINS_PER_PAGE && (
          <AppText preset="caption" color="textMuted" style={styles.caption}>
            {page.caption}
          </AppText>
        )
      }
    >
      <SpinStrip
        description={page.description}
        spins={page.pockets}
        eventPockets={getEventPockets(run.config.params)}
        longestRunRange={page.longestRunRange}
        columnCount={columnCount}
        // A short last page keeps the full height, so that the controls stay under the finger.
        rowCount={Math.ceil(Math.min(spinCount, SPINS_PER_PAGE) / columnCount)}
      />
      {lastPageIndex > firstPageIndex && (
        <View style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            aria-label="Earlier spins"
            color="primary"
            isDisabled={pageIndex === firstPageIndex}
            onPress={() => openPage(pageIndex - 1)}
          />
          <View style={styles.slider}>
            <ValueSlider
              label="Page of spins"
              value={pageIndex}
              valueText={page.caption}
              minValue={firstPageIndex}
              maxValue={lastPageIndex}
              onChange={setPageIndex}
            />
          </View>
          <IconButton
            icon={ChevronRight}
            aria-label="Later spins"
            color="primary"
            isDisabled={pageIndex === lastPageIndex}
            onPress={() => openPage(pageIndex + 1)}
          />
          <IconButton
            icon={LocateFixed}
            aria-label="Go to the longest run"
            color="observed"
            isDisabled={pageIndex === runPageIndex || run.longestRun === 0}
            onPress={() => openPage(runPageIndex)}
          />
        </View>
      )}
      {page.hasRunOnNextPage && (
        <Note color="observed" text="The longest run continues on the next page." />
      )}
      {spinCount < run.sampleSize && (
        <Note text="A saved result keeps only the spins around its longest run." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Always on its own line: wrapping with the length of the text would move the controls.
  caption: { width: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm },
  slider: { flex: 1 },
});
