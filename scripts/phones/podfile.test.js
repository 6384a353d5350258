// The Podfile, read by Ruby's own parser, since CocoaPods needs a Mac to run it.
import assert from 'node:assert/strict';
import {execSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {
  CallNode,
  DefNode,
  LocalVariableWriteNode,
  StringNode,
  XStringNode,
  loadPrism,
} from '@ruby/prism';
import {fromRoot} from '../lib/paths.js';

const IOS = fromRoot('app/ios');

const parse = await loadPrism();
const withDescendants = node => [node, ...node.compactChildNodes().flatMap(withDescendants)];
const nodesOf = file => withDescendants(parse(readFileSync(file)).value);

const PODFILE = path.join(IOS, 'Podfile');
const nodes = nodesOf(PODFILE);
const calls = nodes.filter(node => node instanceof CallNode);
const argumentsOf = call => call.arguments_?.arguments_ ?? [];
const callsTo = name => calls.filter(call => call.name === name);

const PATH_METHODS = {__dir__: () => IOS, dirname: path.dirname, join: path.join};

/** What Ruby makes of an expression, of the few kinds that the Podfile builds its paths from. */
function evaluate(node) {
  if (node instanceof StringNode) return node.unescaped.value;
  if (node instanceof XStringNode) return execSync(node.unescaped.value, {cwd: IOS}).toString();
  if (node instanceof CallNode) return PATH_METHODS[node.name](...argumentsOf(node).map(evaluate));
  const {value} = nodes.find(it => it instanceof LocalVariableWriteNode && it.name === node.name);
  return evaluate(value);
}

const firstArguments = name => callsTo(name).map(call => evaluate(argumentsOf(call)[0]));

test('it is valid Ruby', () => {
  assert.deepEqual(
    parse(readFileSync(PODFILE)).errors.map(({message}) => message),
    [],
  );
});

test('every file that it names exists, apart from the settings that it writes for Xcode', () => {
  const settings = path.join(IOS, 'Settings.xcconfig');
  assert.deepEqual(firstArguments('write'), [settings]);
  assert.deepEqual(
    callsTo('join')
      .map(evaluate)
      .filter(file => file !== settings && !existsSync(file) && !existsSync(`${file}.rb`)),
    [],
  );
});

test('each pod that it adds is in its package', () => {
  const pods = callsTo('pod').map(argumentsOf);
  assert.ok(firstArguments('pod').includes('react-native-maps/Google'));
  for (const [pod, {elements}] of pods) {
    const [name, subspec] = evaluate(pod).split('/');
    const folder = evaluate(elements.find(({key}) => key.unescaped.value === 'path').value);
    const subspecs = nodesOf(path.join(folder, `${name}.podspec`))
      .filter(node => node instanceof CallNode && node.name === 'subspec')
      .map(call => evaluate(argumentsOf(call)[0]));
    assert.ok(subspecs.includes(subspec), `${name}/${subspec}`);
  }
});

test("each option that it gives to React Native's scripts is one that they take", () => {
  const methods = firstArguments('require')
    .filter(path.isAbsolute)
    .flatMap(file => nodesOf(`${file}.rb`))
    .filter(node => node instanceof DefNode);
  for (const name of ['use_react_native!', 'react_native_post_install']) {
    const {keywords} = methods.find(method => method.name === name).parameters;
    const {elements} = argumentsOf(callsTo(name)[0]).at(-1);
    assert.deepEqual(
      elements
        .map(({key}) => key.unescaped.value)
        .filter(option => !keywords.some(keyword => keyword.name === option)),
      [],
    );
  }
});
