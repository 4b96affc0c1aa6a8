import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnChart } from '../charts/ColumnChart';
import { AccessibleImage } from '../diagrams/AccessibleImage';
import { DataTable } from '../diagrams/DataTable';
import { DotGrid } from '../diagrams/DotGrid';
import { type TreeBranch, TreeDiagram } from '../diagrams/TreeDiagram';
import { VennDiagram } from '../diagrams/VennDiagram';
import type { VennRegion } from '../diagrams/vennGeometry';
import type { IllustrationName } from '../illustrations/Illustration';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/dimensions';
import { IllustrationFigure } from './IllustrationFigure';
import { type ObjectGroup, ObjectsFigure } from './ObjectsFigure';
import { type ScaleMark, ScaleFigure } from './ScaleFigure';
import { type SpinnerSector, SpinnerFigure } from './SpinnerFigure';

interface FigureBar {
  label: string;
  value: number;
  valueLabel: string;
  isHighlighted: boolean;
}

type FigureDefinition = { description: string; caption?: string } & (
  | { kind: 'illustration'; name: IllustrationName }
  | { kind: 'objects'; groups: readonly ObjectGroup[] }
  | { kind: 'dotGrid'; total: number; highlightedCount: number }
  | { kind: 'scale'; marks: readonly ScaleMark[] }
  | { kind: 'table'; header: readonly string[]; rows: readonly (readonly string[])[] }
  | { kind: 'bars'; bars: readonly FigureBar[] }
  | { kind: 'tree'; branches: readonly TreeBranch[] }
  | {
      kind: 'venn';
      leftLabel: string;
      rightLabel: string;
      regionLabels: Record<VennRegion, string>;
      shadedRegions: readonly VennRegion[];
    }
  | { kind: 'spinner'; sectors: readonly SpinnerSector[] }
);

interface FigureProps {
  figure: FigureDefinition;
}

/** A static picture, which a screen reader announces as one image. It draws no card of its own. */
export function Figure({ figure }: FigureProps): ReactElement {
  return (
    <AccessibleImage description={figure.description}>
      <View aria-hidden style={styles.content}>
        <FigureDrawing figure={figure} />
        {figure.caption === undefined ? null : (
          <AppText preset="label" align="center">
            {figure.caption}
          </AppText>
        )}
      </View>
    </AccessibleImage>
  );
}

function FigureDrawing({ figure }: FigureProps): ReactElement {
  switch (figure.kind) {
    case 'illustration':
      return <IllustrationFigure name={figure.name} />;
    case 'objects':
      return <ObjectsFigure groups={figure.groups} />;
    case 'dotGrid':
      return <DotGrid {...figure} />;
    case 'scale':
      return <ScaleFigure marks={figure.marks} />;
    case 'table':
      return <DataTable header={figure.header} rows={figure.rows} />;
    case 'bars': {
      const hasHighlight = figure.bars.some(bar => bar.isHighlighted);
      return (
        <ColumnChart
          description={figure.description}
          plotHeight={100}
          columns={figure.bars.map(({ isHighlighted, ...bar }) => ({
            ...bar,
            color: hasHighlight && !isHighlighted ? 'primaryMuted' : 'primary',
            labelColor: isHighlighted ? 'primary' : undefined,
          }))}
        />
      );
    }
    case 'tree':
      return <TreeDiagram {...figure} />;
    case 'venn':
      return <VennDiagram {...figure} />;
    case 'spinner':
      return <SpinnerFigure sectors={figure.sectors} />;
  }
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
