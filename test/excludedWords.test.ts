import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const EDUCATION_NOTICE_PATH = path.join('features', 'home', 'EducationNotice.tsx');

const EXCLUDED_WORDS = [
  'money|cash|deposits?|payouts?|prizes?|jackpots?',
  'bets?|betting|stakes?|wager\\w*|odds|gambl\\w+|casinos?|poker|lotter(y|ies)',
  "wins?|winn\\w+|won(?!['’]t)|los(e|es|er|ers|ing|s|ses|t)",
  '(un)?luck\\w*|hot|cold|(over)?due',
];
const EXCLUDED_PATTERN = new RegExp(`\\b(${EXCLUDED_WORDS.join('|')})\\b|[£€]`, 'i');

/** String literals, template text and JSX text: everything that could reach a screen. */
function collectLiterals(node: ts.Node): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
    return [node.text];
  }
  return node.getChildren().flatMap(collectLiterals);
}

function findViolations(fileName: string, sourceText: string) {
  const sourceFile = ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true);
  return collectLiterals(sourceFile)
    .filter(text => EXCLUDED_PATTERN.test(text))
    .map(text => `${fileName}: ${text.trim()}`);
}

test('no text outside the education notice uses an excluded word', () => {
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    fileName => /(?<!\.test)\.(tsx?|json)$/.test(fileName) && fileName !== EDUCATION_NOTICE_PATH,
  );

  const violations = fileNames.flatMap(fileName =>
    findViolations(fileName, readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')),
  );

  expect(violations).toEqual([]);
});

test.each([
  ['a string literal', 'label.ts', "const label = 'Red is due';"],
  ['a template literal', 'label.ts', 'const label = `${count} wins`;'],
  ['JSX text', 'Label.tsx', 'const label = <Text>Good luck</Text>;'],
  ['JSON', 'lesson.json', '{ "body": "The odds are even" }'],
])('the scan detects an excluded word in %s', (_name, fileName, sourceText) => {
  expect(findViolations(fileName, sourceText)).toHaveLength(1);
});

test('the scan accepts words that only contain an excluded word', () => {
  expect(findViolations('label.ts', "const label = 'An odd mistake between shots';")).toEqual([]);
});
