import { sum } from 'd3-array';
import type Fraction from 'fraction.js';
import type { ComponentProps } from 'react';
import { formatInteger } from '../../../format/formatNumber';
import { sumFractions } from '../../../probability/ratio';
import type { Regions } from '../../../probability/twoEvents';
import type { DataTable } from '../../../ui/diagrams/DataTable';
import type { TreeBranch, TreeDiagram } from '../../../ui/diagrams/TreeDiagram';
import type { VennDiagram } from '../../../ui/diagrams/VennDiagram';
import type { VennRegion } from '../../../ui/diagrams/vennGeometry';
import type { TwoEventsResult } from '../modes/twoEventsResult';
import type { TwoEventsQuestion } from '../modes/twoEventsWorking';
import { formatDiagramLabel } from './formatDiagramLabel';

type Region = keyof Regions<unknown>;

interface TableCell {
  rowIndex: number;
  columnIndex: number;
}

const ALL_REGIONS: readonly Region[] = ['both', 'onlyA', 'onlyB', 'neither'];

/** The regions in the numerator of each answer. */
const EVENT_REGIONS: Record<TwoEventsQuestion, readonly Region[]> = {
  both: ['both'],
  union: ['both', 'onlyA', 'onlyB'],
  neither: ['neither'],
  aGivenB: ['both'],
  bGivenA: ['both'],
};

const VENN_REGIONS: Regions<VennRegion> = {
  both: 'both',
  onlyA: 'leftOnly',
  onlyB: 'rightOnly',
  neither: 'neither',
};

const TABLE_CELLS: Regions<TableCell> = {
  both: { rowIndex: 0, columnIndex: 1 },
  onlyA: { rowIndex: 0, columnIndex: 2 },
  onlyB: { rowIndex: 1, columnIndex: 1 },
  neither: { rowIndex: 1, columnIndex: 2 },
};

/** The total in the denominator of each conditional answer. */
const CONDITION_CELLS: Partial<Record<TwoEventsQuestion, TableCell>> = {
  aGivenB: { rowIndex: 2, columnIndex: 1 },
  bGivenA: { rowIndex: 0, columnIndex: 3 },
};

/** The size of the regions together: a count if the learner entered counts, else a probability. */
function formatRegions(
  { events, counts, notation }: TwoEventsResult,
  ...regions: Region[]
): string {
  return counts
    ? formatInteger(sum(regions, region => counts[region]))
    : formatDiagramLabel(sumFractions(regions.map(region => events[region])), notation);
}

export function createVennProps(
  result: TwoEventsResult,
  question: TwoEventsQuestion,
): ComponentProps<typeof VennDiagram> {
  const [both, leftOnly, rightOnly, neither] = ALL_REGIONS.map(region =>
    formatRegions(result, region),
  );
  return {
    description: `Venn diagram. A only: ${leftOnly}. Both: ${both}. B only: ${rightOnly}. Neither: ${neither}.`,
    leftLabel: 'A',
    rightLabel: 'B',
    regionLabels: { leftOnly, both, rightOnly, neither },
    shadedRegions: EVENT_REGIONS[question].map(region => VENN_REGIONS[region]),
  };
}

export function createTableProps(
  result: TwoEventsResult,
  question: TwoEventsQuestion,
): ComponentProps<typeof DataTable> {
  const createRow = (heading: string, inB: Region[], outsideB: Region[]): string[] => [
    heading,
    formatRegions(result, ...inB),
    formatRegions(result, ...outsideB),
    formatRegions(result, ...inB, ...outsideB),
  ];
  return {
    header: ['', 'B', 'Not B', 'Total'],
    rows: [
      createRow('A', ['both'], ['onlyA']),
      createRow('Not A', ['onlyB'], ['neither']),
      createRow('Total', ['both', 'onlyB'], ['onlyA', 'neither']),
    ],
    highlightedCells: EVENT_REGIONS[question]
      .map(region => TABLE_CELLS[region])
      .concat(CONDITION_CELLS[question] ?? []),
  };
}

export function createTreeProps(
  { events, notation }: TwoEventsResult,
  question: TwoEventsQuestion,
): ComponentProps<typeof TreeDiagram> {
  const formatLabel = (probability: Fraction): string => formatDiagramLabel(probability, notation);

  function createBranch(label: string, inB: Region, outsideB: Region): TreeBranch {
    const probability = events[inB].add(events[outsideB]);
    return {
      label,
      probability: formatLabel(probability),
      branches: [inB, outsideB].map(region => ({
        label: region === inB ? 'B' : 'Not B',
        probability: probability.equals(0) ? 'n/a' : formatLabel(events[region].div(probability)),
        pathProbability: formatLabel(events[region]),
        isHighlighted: EVENT_REGIONS[question].includes(region),
      })),
    };
  }

  const branches = [createBranch('A', 'both', 'onlyA'), createBranch('Not A', 'onlyB', 'neither')];
  const pathTexts = branches.flatMap(branch =>
    branch.branches.map(
      leaf =>
        `${branch.label} ${branch.probability}, then ${leaf.label} ${leaf.probability}, gives ${leaf.pathProbability}.`,
    ),
  );
  return { description: `Tree diagram. ${pathTexts.join(' ')}`, branches };
}
