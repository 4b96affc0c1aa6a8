import type { ReactElement } from 'react';
import { SegmentedProgress } from '../feedback/SegmentedProgress';
import { AppText } from '../text/AppText';

interface CourseProgressProps {
  completedCount: number;
  totalCount: number;
}

/** The heading of the lesson list and the challenge list. */
export function CourseProgress({ completedCount, totalCount }: CourseProgressProps): ReactElement {
  return (
    <>
      <AppText
        role="heading"
        preset="title"
      >{`${completedCount} of ${totalCount} completed`}</AppText>
      <SegmentedProgress
        label="Completed"
        filledCount={completedCount}
        segmentCount={totalCount}
        color="observed"
      />
    </>
  );
}
