import ts from 'typescript';

export interface AdapterEntry {
  file: string;
  /** The function that `file` passes the adapters to, in a parameter named `adapters`. */
  factoryName: string;
}

export const ADAPTER_ENTRIES: AdapterEntry[] = [
  { file: 'index.ts', factoryName: 'createServices' },
  { file: 'functions/src/index.ts', factoryName: 'createFunctions' },
];

const COMPILER_OPTIONS: ts.CompilerOptions = {
  strict: true,
  module: ts.ModuleKind.Preserve,
  jsx: ts.JsxEmit.ReactJSX,
  lib: ['lib.es5.d.ts'],
  types: [],
};

function findCall(node: ts.Node, functionName: string): ts.CallExpression | undefined {
  if (ts.isCallExpression(node) && node.expression.getText() === functionName) return node;
  return ts.forEachChild(node, (child) => findCall(child, functionName));
}

/**
 * Compares the type of the argument with the type of the `adapters` parameter, so a new adapter is checked as soon as
 * it is declared. The app's entry cannot be executed instead, because it imports native modules.
 */
export function findAdapterErrors({ file, factoryName }: AdapterEntry): string[] {
  const program = ts.createProgram([file], COMPILER_OPTIONS);
  const checker = program.getTypeChecker();
  const sourceFile = program.getSourceFile(file);
  const call = sourceFile && findCall(sourceFile, factoryName);
  const parameters = (call && checker.getResolvedSignature(call)?.parameters) ?? [];
  const parameter = parameters.find(({ name }) => name === 'adapters');
  if (!call || !parameter) return [`${file} does not call ${factoryName}.`];

  const argument = call.arguments[parameters.indexOf(parameter)];
  const suppliedNames = (argument ? checker.getTypeAtLocation(argument).getProperties() : [])
    .filter((property) => checker.getTypeOfSymbol(property).getNonNullableType() !== checker.getNeverType())
    .map(({ name }) => name);

  return checker
    .getTypeOfSymbol(parameter)
    .getNonNullableType()
    .getProperties()
    .filter(({ name }) => !suppliedNames.includes(name))
    .map(({ name }) => `${file} passes no ${name} adapter to ${factoryName}.`);
}
