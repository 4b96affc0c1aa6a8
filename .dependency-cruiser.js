// A layer may import only the layers after it.
const LAYERS = [
  'device',
  'app',
  'features',
  'ui',
  'navigation',
  'services',
  'storage',
  'content',
  'experiments',
  'format',
  'probability',
  'logging',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  {
    name: 'no-cross-feature-import',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'ui-and-probability-are-self-contained',
    from: { path: '^src/(ui|probability)/' },
    to: { path: '^src/', pathNot: '^src/$1/' },
  },
  {
    name: 'tinybase-in-storage-only',
    from: { pathNot: '^src/storage/' },
    to: { path: 'node_modules/tinybase/' },
  },
  {
    name: 'no-react-in-domain-logic',
    from: { path: '^src/(content|experiments|format|probability)/' },
    to: { path: 'node_modules/(react|react-native)/' },
  },
  { name: 'no-dev-tooling-in-release', from: {}, to: { path: '^(preview|test|benchmarks)/' } },
  { name: 'no-circular', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
