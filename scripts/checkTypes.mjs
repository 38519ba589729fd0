// What `tsc` checks, and then, with the same types, text that JSX puts outside
// a Text. A browser forgives that, and a phone crashes.
import ts from 'typescript';

const {config} = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
const {fileNames, options} = ts.parseJsonConfigFileContent(config, ts.sys, '.');
const builder = ts.createIncrementalProgram({rootNames: fileNames, options});
const errors = [
  ...builder.getOptionsDiagnostics(),
  ...builder.getGlobalDiagnostics(),
  ...builder.getSyntacticDiagnostics(),
  ...builder.getSemanticDiagnostics(),
];
// Only saves what the next run can skip.
builder.emit();
if (errors.length > 0) {
  console.error(ts.formatDiagnostics(errors, ts.createCompilerHost(options)));
  process.exitCode = 1;
}

const program = builder.getProgram();
const checker = program.getTypeChecker();
const {StringLike, NumberLike} = ts.TypeFlags;

const mayBeText = type => {
  const kinds = type.isUnion() ? type.types : [type];
  // A ReactNode is checked where it is written, and React skips an empty string.
  return (
    !kinds.some(kind => kind.symbol?.name === 'ReactPortal') &&
    kinds.some(kind =>
      checker.isArrayType(kind)
        ? mayBeText(checker.getTypeArguments(kind)[0])
        : // eslint-disable-next-line no-bitwise
          kind.flags & (StringLike | NumberLike) && kind.value !== '',
    )
  );
};

const isText = child =>
  ts.isJsxText(child)
    ? !child.containsOnlyTriviaWhiteSpaces
    : ts.isJsxExpression(child) &&
      child.expression &&
      mayBeText(checker.getTypeAtLocation(child.expression));

for (const file of fileNames.map(name => program.getSourceFile(name))) {
  const visit = node => {
    if (!/^(App|Live)?Text$/.test(node.openingElement?.tagName.getText())) {
      for (const child of node.children?.filter(isText) ?? []) {
        const {line} = file.getLineAndCharacterOfPosition(child.getStart());
        console.error(`${file.fileName}:${line + 1}: text outside a Text`);
        process.exitCode = 1;
      }
    }
    ts.forEachChild(node, visit);
  };
  visit(file);
}
