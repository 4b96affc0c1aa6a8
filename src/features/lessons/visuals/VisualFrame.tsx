import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { announceMessage } from '../../../ui/feedback/useAnnouncement';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';

interface VisualFrameProps {
  /** The drawing and its controls. */
  children: ReactNode;
  /** The live formula or numbers. Without it, the summary is emphasized instead. */
  readout?: ReactNode;
  /** What the current state shows. A screen reader announces each change. */
  summary: string;
  /** Defers the announcement while the summary is changing rapidly. */
  isBusy?: boolean;
}

export function VisualFrame({
  children,
  readout,
  summary,
  isBusy = false,
}: VisualFrameProps): ReactElement {
  const styles = useStyles();
  // The initial summary is not announced, because it would interrupt the step's title.
  const previousSummary = useRef(summary);
  useEffect(() => {
    if (!isBusy && summary !== previousSummary.current) {
      previousSummary.current = summary;
      announceMessage(summary);
    }
  }, [isBusy, summary]);

  return (
    <View style={styles.stack}>
      <Card style={styles.stack}>{children}</Card>
      {readout}
      {readout ? (
        <AppText preset="label" color="textMuted" align="center">
          {summary}
        </AppText>
      ) : (
        <View style={styles.summaryPanel}>
          <AppText preset="bodyStrong" color="primary" align="center">
            {summary}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: { gap: SPACING.sm },
  summaryPanel: {
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.primarySoft,
  },
}));
