import referenceValues from './fixtures/reference-values.json';

export function getReferenceCases(area) {
  return referenceValues.cases.filter(referenceCase => referenceCase.area === area);
}
