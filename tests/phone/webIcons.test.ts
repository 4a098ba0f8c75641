import ts from 'typescript';
import { expect, it } from 'vitest';

import { appSource, iconsIn } from '@/scripts/webFonts';

const membersOf = (type) => (type?.isUnion() ? type.types : type ? [type] : []);

/** Every name that the compiler says can reach a place which takes any icon. */
function iconsByType() {
  const { options, fileNames } = ts.parseJsonConfigFileContent(
    ts.readConfigFile('tsconfig.json', ts.sys.readFile).config,
    ts.sys,
    '.',
  );
  const screens = fileNames.filter((file) => file.endsWith('.tsx'));
  const program = ts.createProgram(screens, options);
  const checker = program.getTypeChecker();
  const isAnyIcon = (type) => membersOf(type).some(({ value }) => value === 'accessibility-sharp');
  const names = new Set();

  function visit(node) {
    if (ts.isExpression(node) && isAnyIcon(checker.getContextualType(node))) {
      const type = checker.getTypeAtLocation(node);
      if (ts.isStringLiteral(node)) names.add(node.text);
      // What is passed on as any icon has been counted where it was given.
      else if (!isAnyIcon(type)) for (const { value } of membersOf(type)) if (value) names.add(value);
    }
    ts.forEachChild(node, visit);
  }
  for (const file of screens) visit(program.getSourceFile(file));
  return [...names];
}

it("cuts the web's icon font to no less than the screens can draw, names built from parts included", () => {
  const drawn = iconsByType();
  const kept = new Set(iconsIn(appSource()).map(([name]) => name));
  expect(drawn).toEqual(expect.arrayContaining(['chevron-back', 'podium-outline']));
  expect(drawn.filter((name) => !kept.has(name))).toEqual([]);
}, 180_000);
