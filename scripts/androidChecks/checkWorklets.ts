import assert from 'node:assert/strict';
import { join, relative } from 'node:path';

import ts from 'typescript';

import { PROJECT_ROOT } from '../engine/paths';

/** The hooks whose inline callbacks the Babel plugin turns into worklets without a directive. */
const CALLBACK_HOOK_PATTERN = /^use(Animated(Style|Props|Reaction)|DerivedValue|FrameCallback)$/;
const GESTURE_HOOK_PATTERN = /^use(Pan|Pinch|Tap|LongPress|Rotation|Fling)Gesture$/;
/** The built-ins and the libraries whose functions exist on the UI thread. */
const UI_THREAD_SOURCE_PATTERN =
  /\/node_modules\/(typescript\/lib\/lib\.es|react-native-(reanimated|worklets)\/)/;

function isArgumentOf(node: ts.Node, hookPattern: RegExp): boolean {
  return ts.isCallExpression(node.parent) && hookPattern.test(node.parent.expression.getText());
}

function isGestureCallback(node: ts.Node): boolean {
  const property = ts.isPropertyAssignment(node.parent) ? node.parent : node;
  return ts.isObjectLiteralElement(property) && isArgumentOf(property.parent, GESTURE_HOOK_PATTERN);
}

function isWorklet(node: ts.Node): boolean {
  if (!ts.isFunctionLike(node) || !('body' in node) || !node.body) return false;
  const hasDirective = ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';";
  return hasDirective || isArgumentOf(node, CALLBACK_HOOK_PATTERN) || isGestureCallback(node);
}

function runsOnUiThread(declaration: ts.Node | undefined): boolean {
  return (
    declaration !== undefined &&
    (UI_THREAD_SOURCE_PATTERN.test(declaration.getSourceFile().fileName) ||
      ts.findAncestor(declaration, isWorklet) !== undefined)
  );
}

/** A worklet copies what it captures when it is created, and is not hoisted. */
function isCapturedTooEarly(declaration: ts.Node | undefined, worklet: ts.Node): boolean {
  return (
    declaration !== undefined &&
    declaration.getSourceFile() === worklet.getSourceFile() &&
    declaration.pos >= worklet.end &&
    ts.findAncestor(declaration.parent, ts.isFunctionLike) ===
      ts.findAncestor(worklet.parent, ts.isFunctionLike)
  );
}

function findProblem(node: ts.Node, worklet: ts.Node, checker: ts.TypeChecker) {
  if (ts.isCallExpression(node)) {
    const declaration = checker.getResolvedSignature(node)?.declaration;
    if (!runsOnUiThread(declaration)) return `${node.expression.getText()} is not a worklet`;
  } else if (ts.isIdentifier(node)) {
    const isPropertyName = ts.isPropertyAccessExpression(node.parent) && node.parent.name === node;
    const symbol =
      checker.getShorthandAssignmentValueSymbol(node.parent) ?? checker.getSymbolAtLocation(node);
    if (!isPropertyName && isCapturedTooEarly(symbol?.valueDeclaration, worklet)) {
      return `${node.text} is declared after the worklet that captures it`;
    }
  }
  return undefined;
}

/** Returns "path:line: problem" for each call or capture that fails on the UI thread. */
export function findWorkletProblems(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  const problems: string[] = [];

  function visitNode(node: ts.Node, worklet?: ts.Node) {
    const problem = worklet && findProblem(node, worklet, checker);
    if (problem) {
      const file = node.getSourceFile();
      const lineNumber = file.getLineAndCharacterOfPosition(node.getStart()).line + 1;
      problems.push(`${relative(PROJECT_ROOT, file.fileName)}:${lineNumber}: ${problem}`);
    }
    const enclosingWorklet = worklet ?? (isWorklet(node) ? node : undefined);
    node.forEachChild((child) => visitNode(child, enclosingWorklet));
  }

  for (const file of program.getSourceFiles()) {
    if (!file.fileName.includes('/node_modules/')) visitNode(file);
  }
  return problems;
}

/** The preview and Jest run worklets as plain functions, so neither shows these crashes. */
export function checkWorklets(): void {
  const { config } = ts.readConfigFile(join(PROJECT_ROOT, 'tsconfig.json'), ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_ROOT);
  const program = ts.createProgram([join(PROJECT_ROOT, 'index.ts')], {
    ...options,
    configFilePath: join(PROJECT_ROOT, 'tsconfig.json'),
  });
  assert.deepEqual(findWorkletProblems(program), [], 'worklets would crash on the UI thread');
}
