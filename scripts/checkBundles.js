// Checks the output of `expo export --platform android --platform ios --source-maps`.
import { readFileSync, statSync } from 'node:fs';
import { runScript } from './runScript.js';

const MAX_ANDROID_BYTES = 5_500_000;
const FORBIDDEN_SOURCE =
  /^\/(dev|test|bench|scripts|functions(?!\/domain|\/node_modules))\/|\/node_modules\/(react-)?leaflet\//;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

await runScript(() => {
  const { fileMetadata } = readJson('dist/metadata.json');
  for (const platform of ['android', 'ios']) {
    const bundlePath = `dist/${fileMetadata[platform].bundle}`;
    const { sources } = readJson(`${bundlePath}.map`);
    if (!sources.includes('/src/App.jsx'))
      throw new Error(`${bundlePath}.map: expected source paths such as /src/App.jsx`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

    const { size } = statSync(bundlePath);
    console.log(`${platform}: ${size} bytes of bytecode`);
    if (platform === 'android' && size > MAX_ANDROID_BYTES)
      throw new Error(`The android bundle exceeds ${MAX_ANDROID_BYTES} bytes`);
  }
});
