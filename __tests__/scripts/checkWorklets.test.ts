import ts from 'typescript';

import { findWorkletProblems } from '@/scripts/androidChecks/checkWorklets';

const FILE_NAME = 'example.ts';
const OPTIONS = { lib: ['lib.es5.d.ts'], types: [] };

function findProblems(source: string): string[] {
  const host = ts.createCompilerHost(OPTIONS);
  host.readFile = (fileName) => (fileName === FILE_NAME ? source : ts.sys.readFile(fileName));
  return findWorkletProblems(ts.createProgram([FILE_NAME], OPTIONS, host));
}

test('findWorkletProblems accepts calls of a worklet and of a built-in', () => {
  const source = `
    function double(value: number) { 'worklet'; return 2 * value; }
    useDerivedValue(() => double(Math.max(1, 2)));`;
  expect(findProblems(source)).toEqual([]);
});

test.each([
  "function run() { 'worklet'; plain(); }",
  'useAnimatedStyle(() => plain());',
  'usePanGesture({ onUpdate: () => plain() });',
  'usePanGesture({ onUpdate() { plain(); } });',
])('findWorkletProblems reports the call of a plain function in %s', (worklet) => {
  expect(findProblems(`function plain() {} ${worklet}`)).toEqual([
    'example.ts:1: plain is not a worklet',
  ]);
});

test('findWorkletProblems reports a value that is declared after its worklet', () => {
  expect(findProblems('useAnimatedStyle(() => ({ width })); const width = 1;')).toEqual([
    'example.ts:1: width is declared after the worklet that captures it',
  ]);
});
