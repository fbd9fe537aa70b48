import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runAutolinking } from './support/expo.js';
import { readSources } from './support/paths.js';

async function resolveLocalPackage(platform) {
  const { modules } = await runAutolinking('resolve', platform);
  return modules.find(({ packageName }) => packageName === 'roomchoir');
}

test('Android links every Kotlin module class', async () => {
  const expectedClasses = readSources('mobile/modules/**/*.kt').flatMap(({ text }) => {
    const className = /^class (\w+) : Module\(\)/m.exec(text)?.[1];
    return className ? [`${/^package (\S+)/.exec(text)[1]}.${className}`] : [];
  });
  const { projects } = await resolveLocalPackage('android');
  assert.deepEqual(projects[0].modules.map(({ classifier }) => classifier).sort(), expectedClasses.sort());
});

test('iOS links every Swift module class', async () => {
  const expectedClasses = readSources('mobile/modules/**/*.swift').flatMap(
    ({ text }) => /^public final class (\w+): Module/m.exec(text)?.[1] ?? [],
  );
  const { modules } = await resolveLocalPackage('apple');
  assert.deepEqual(modules.map((module) => module.class).sort(), expectedClasses.sort());
});

for (const platform of ['android', 'ios']) {
  test(`the UDP and zeroconf libraries are linked on ${platform}`, async () => {
    const { dependencies } = await runAutolinking('react-native-config', platform);
    assert.ok(dependencies['react-native-udp'].platforms[platform]);
    assert.ok(dependencies['react-native-zeroconf'].platforms[platform]);
  });
}
