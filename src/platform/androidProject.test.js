import { readFileSync } from 'node:fs';
import { darkColors, lightColors } from '../theme/tokens';

const readAppFile = (path) => readFileSync(`android/app/${path}`, 'utf8');

test.each(['debug', 'release'])('the %s build has its own signing key', (buildType) => {
  const [, buildTypes] = readAppFile('build.gradle').split('buildTypes {');

  const [, configName] = buildTypes.match(`${buildType} {\\s+signingConfig signingConfigs.(\\w+)`);

  expect(configName).toBe(buildType);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("the system dialogs' accent in %s is the theme's", (directoryName, { accent }) => {
  expect(readAppFile(`src/main/res/${directoryName}/colors.xml`)).toContain(
    `<color name="colorAccent">${accent}</color>`,
  );
});
