import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { createNativeModules } from '../../dev/standIns/native/index.js';
import { NATIVE_CONTRACT } from '../../mobile/modules/roomchoir/contract.js';
import { readSources } from './support/paths.js';
import { createScriptedModules } from './support/scriptedModules.js';

const NATIVE_SOURCES = { android: 'mobile/modules/**/*.kt', ios: 'mobile/modules/**/*.swift' };
// Both languages write `Function("name") { first: Type, second: Type`; Swift adds parentheses.
const FUNCTION_PATTERN = /\b(Async)?Function(?:<.+>)?\("(\w+)"\) \{(?: \(?((?:\w+: \w+(?:, )?)+))?/g;

const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const listModules = (platform) =>
  Object.entries(NATIVE_CONTRACT).filter(([, { platforms }]) => platforms.includes(platform));
const getAllFunctions = ({ functions, asyncFunctions }) => ({ ...functions, ...asyncFunctions });

/** Reads an Expo module definition into the form of a `NATIVE_CONTRACT` entry. */
function parseModule(text) {
  const module = { functions: {}, asyncFunctions: {}, events: {} };
  for (const [, isAsync, name, parameters = ''] of text.matchAll(FUNCTION_PATTERN)) {
    module[isAsync ? 'asyncFunctions' : 'functions'][name] = findAll(parameters, /(\w+): (?!Promise)/g);
  }
  for (const name of findAll(/Events\((.+)\)/.exec(text)?.[1] ?? '', /"(\w+)"/g)) {
    const [sendCall] = text.match(new RegExp(`sendEvent\\("${name}".*`));
    module.events[name] = findAll(sendCall, /"(\w+)"(?: to |: )/g);
  }
  return module;
}

for (const [platform, pattern] of Object.entries(NATIVE_SOURCES)) {
  const definitions = readSources(pattern).filter(({ text }) => /\bName\("/.test(text));
  const standIns = createNativeModules({ platform, store: createStore(() => ({})), events: new EventEmitter() });

  test(`${platform} defines the contract's modules, and no other`, () => {
    const names = definitions.flatMap(({ text }) => findAll(text, /\bName\("(\w+)"\)/g));
    assert.deepEqual(
      names.sort(),
      listModules(platform)
        .map(([, { name }]) => name)
        .sort(),
    );
  });

  for (const [key, module] of listModules(platform)) {
    const { name, functions, asyncFunctions, events } = module;
    const expectedMembers = Object.keys(getAllFunctions(module)).sort();
    const listFunctions = (object) =>
      Object.keys(object)
        .filter((member) => member !== 'addListener')
        .sort();

    test(`${name} on ${platform} has the contract's functions, parameters and events`, () => {
      const { text } = definitions.find((definition) => definition.text.includes(`Name("${name}")`));
      assert.deepEqual(parseModule(text), { functions, asyncFunctions, events });
      assert.deepEqual(new Set(findAll(text, /sendEvent\("(\w+)"/g)), new Set(Object.keys(events)));
    });

    test(`the ${platform} stand-in for ${name} has the contract's functions`, () => {
      assert.deepEqual(listFunctions(standIns[key]), expectedMembers);
      for (const [functionName, parameters] of Object.entries(getAllFunctions(module))) {
        assert.equal(standIns[key][functionName].length, parameters.length, `The parameter count of ${functionName}`);
      }
    });

    test(`the scripted ${name} on ${platform} has the contract's functions`, () => {
      assert.deepEqual(listFunctions(createScriptedModules({ platform }).modules.native[key]), expectedMembers);
    });
  }
}

const adapterText = readSources('mobile/src/services/phone/**/*.js')
  .map(({ text }) => text)
  .join('\n');

for (const [key, module] of Object.entries(NATIVE_CONTRACT)) {
  test(`the adapters call each function of ${module.name}, and no other`, () => {
    const calledNames = findAll(adapterText, new RegExp(`native\\.?${key}\\??\\.(?!addListener)(\\w+)\\(`, 'gi'));
    assert.deepEqual(new Set(calledNames), new Set(Object.keys(getAllFunctions(module))));
  });

  test(`the stand-in for ${module.name} emits only the contract's events`, () => {
    const emittedNames = findAll(readSources(`dev/standIns/native/${key}.js`)[0].text, /\bemit\('(on\w+)'/g);
    assert.deepEqual(
      emittedNames.filter((name) => !(name in module.events)),
      [],
    );
  });
}

// On iOS an event reaches the listeners of every module that declares its name, so the names must differ too.
test('the adapters listen to each event, and no other', () => {
  const expectedNames = Object.values(NATIVE_CONTRACT).flatMap(({ events }) => Object.keys(events));
  assert.deepEqual(findAll(adapterText, /addListener\('(\w+)'/g).sort(), expectedNames.sort());
});

// Expo's JNI layer dereferences a synchronous result of any other type without a check for null.
for (const functionName of ['open', 'readRingPosition']) {
  test(`${functionName}, which can return null, has the result type Any? in Kotlin`, () => {
    const pattern = new RegExp(`\\bFunction<Any\\?,.+>\\("${functionName}"\\)`);
    assert.ok(readSources(NATIVE_SOURCES.android).some(({ text }) => pattern.test(text)));
  });
}

test('the service starts the headless task that the entry point registers', () => {
  const sources = readSources(['mobile/modules/roomchoir/index.js', 'mobile/modules/**/RoomchoirService.kt']);
  const [kotlinName, javaScriptName] = sources.map(({ text }) => /SERVICE_TASK_NAME = .(\w+)/.exec(text)[1]);
  assert.equal(kotlinName, javaScriptName);
});
