import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChartLabel, useChartLabelMetrics } from '../charts/ChartLabel';
import { Touchable } from '../controls/Touchable';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { AccessibleImage } from './AccessibleImage';
import { TreeEdge } from './TreeEdge';

const MAX_WIDTH = 420;
const ROOT_SIZE = 10;

interface TreeNode {
  label: string;
  /** Printed on the edge that leads to this node. */
  probability: string;
  /** Drawn instead of the label. */
  icon?: ReactNode;
}

interface TreeLeaf extends TreeNode {
  /** The probability of the whole path. */
  pathProbability?: string;
  isHighlighted?: boolean;
}

export interface TreeBranch extends TreeNode {
  branches: readonly TreeLeaf[];
}

interface TreeDiagramProps {
  description: string;
  /** Two branches of two leaves each. */
  branches: readonly TreeBranch[];
  /** Makes each leaf a radio button. */
  onSelectPath?: (branchIndex: number, leafIndex: number) => void;
}

export function TreeDiagram({
  description,
  branches,
  onSelectPath,
}: TreeDiagramProps): ReactElement {
  const styles = useStyles();
  const { width: availableWidth, onLayout } = useMeasuredWidth();
  const { lineHeight } = useChartLabelMetrics();
  const width = Math.min(availableWidth, MAX_WIDTH * useDisplayScale());
  const branchBox = { left: width * 0.24, width: width * 0.2, height: 2 * lineHeight };
  const hasPathProbabilities = branches[0].branches[0].pathProbability !== undefined;
  const leafHeight = (hasPathProbabilities ? 3 : 2) * lineHeight;
  const leafBox = { left: width * 0.68, width: width * 0.32, height: leafHeight };
  const rowHeight = 3 * lineHeight + 6;
  const root = { x: ROOT_SIZE / 2, y: 2 * rowHeight };

  function renderLeaf(branchIndex: number, leafIndex: number): ReactElement {
    const branch = branches[branchIndex];
    const leaf = branch.branches[leafIndex];
    const { isHighlighted = false } = leaf;
    const y = (2 * branchIndex + leafIndex + 0.5) * rowHeight;
    const style = [
      styles.node,
      isHighlighted && styles.highlightedNode,
      { ...leafBox, top: y - leafBox.height / 2 },
    ];
    return (
      <Fragment key={leafIndex}>
        <TreeEdge
          source={{ x: branchBox.left + branchBox.width, y: (2 * branchIndex + 1) * rowHeight }}
          target={{ x: leafBox.left, y }}
          label={leaf.probability}
          isHighlighted={isHighlighted}
        />
        {onSelectPath ? (
          <Touchable
            role="radio"
            aria-label={`${branch.label} ${branch.probability}, then ${leaf.label} ${leaf.probability}`}
            aria-checked={isHighlighted}
            onPress={() => onSelectPath(branchIndex, leafIndex)}
            style={style}
          >
            <NodeContent {...leaf} />
          </Touchable>
        ) : (
          <View style={style}>
            <NodeContent {...leaf} />
          </View>
        )}
      </Fragment>
    );
  }

  function renderBranch(branch: TreeBranch, branchIndex: number): ReactElement {
    const isHighlighted = branch.branches.some(leaf => leaf.isHighlighted);
    const y = (2 * branchIndex + 1) * rowHeight;
    return (
      <Fragment key={branchIndex}>
        <TreeEdge
          source={root}
          target={{ x: branchBox.left, y }}
          label={branch.probability}
          isHighlighted={isHighlighted}
        />
        {branch.branches.map((_, leafIndex) => renderLeaf(branchIndex, leafIndex))}
        <View
          style={[
            styles.node,
            isHighlighted && styles.highlightedNode,
            { ...branchBox, top: y - branchBox.height / 2 },
          ]}
        >
          <NodeContent {...branch} isHighlighted={isHighlighted} />
        </View>
      </Fragment>
    );
  }

  const diagram = (
    <View style={[styles.tree, { width, height: 4 * rowHeight }]}>
      {branches.map(renderBranch)}
      <View style={[styles.root, { top: root.y - ROOT_SIZE / 2 }]} />
    </View>
  );

  return onSelectPath ? (
    <View role="radiogroup" aria-label={description} onLayout={onLayout}>
      {diagram}
    </View>
  ) : (
    <AccessibleImage description={description} onLayout={onLayout}>
      {diagram}
    </AccessibleImage>
  );
}

function NodeContent({ label, icon, pathProbability, isHighlighted }: TreeLeaf): ReactElement {
  const styles = useStyles();
  const fittedText = { numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <View style={icon ? styles.iconContent : styles.textContent}>
      {icon ?? (
        <ChartLabel {...fittedText} preset="label" color={isHighlighted ? 'primary' : 'text'}>
          {label}
        </ChartLabel>
      )}
      {pathProbability === undefined ? null : (
        <ChartLabel
          {...fittedText}
          preset={icon ? 'label' : 'axis'}
          color={isHighlighted ? 'primary' : 'textMuted'}
        >
          {pathProbability}
        </ChartLabel>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tree: { alignSelf: 'center' },
  root: {
    position: 'absolute',
    width: ROOT_SIZE,
    height: ROOT_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.text,
  },
  node: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.sm,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  highlightedNode: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  iconContent: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  textContent: { alignItems: 'center' },
}));
