// Native code cannot import TypeScript, so it repeats these values.
import { readFileSync } from 'node:fs';
import createConfig from '../../app.config';
import { ATTACK_REMINDER_DELAY_HOURS, ATTACK_REMINDER_ID } from '../constants/reminders';
import { START_LINK_URL } from '../constants/startLink';
import { PALETTES } from '../constants/theme';
import { getTranslator } from '../i18n';

const SURFACES_MODULE = 'modules/accalmie-surfaces';
const SURFACES_RESOURCES = `${SURFACES_MODULE}/android/src/main/res`;
const RATIONALE_RESOURCES = 'modules/accalmie-health-rationale/android/src/main/res';
const ANDROID_RESOURCE_PATTERN = /name="(\w+)">(.+)</g;

function readEntries(filePath, pattern) {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
  expect(matches).not.toHaveLength(0);
  return Object.fromEntries(matches.map((match) => match.slice(1)));
}

/** A native key is the translation key, with underscores for dots on Android. */
function translateKeys(strings, language, timePlaceholder) {
  const t = getTranslator(language);
  return Object.fromEntries(
    Object.keys(strings).map((key) => [
      key,
      t(key.replaceAll('_', '.'), { time: timePlaceholder }),
    ]),
  );
}

it.each(['en', 'fr'])('gives the Apple targets the app’s %s text', (language) => {
  const filePath = `targets/shared/${language}.lproj/Localizable.strings`;

  const strings = readEntries(filePath, /^"([\w.]+)(?: %@)?" = "(.+)";$/gm);

  expect(strings).toEqual(translateKeys(strings, language, '%@'));
});

it.each([
  [`${SURFACES_RESOURCES}/values`, 'en'],
  [`${SURFACES_RESOURCES}/values-fr`, 'fr'],
  [`${RATIONALE_RESOURCES}/values`, 'en'],
  [`${RATIONALE_RESOURCES}/values-fr`, 'fr'],
])('gives %s the app’s %s text', (directory, language) => {
  const strings = readEntries(`${directory}/strings.xml`, ANDROID_RESOURCE_PATTERN);

  expect(strings).toEqual(translateKeys(strings, language, '%s'));
});

it('schedules the Swift reminder with the id and the delay of syncReminders', () => {
  const constants = readEntries('targets/shared/AttackReminder.swift', /static let (\w+) = (.+)/g);

  expect(constants).toEqual({
    reminderId: `"${ATTACK_REMINDER_ID}"`,
    delayHours: ATTACK_REMINDER_DELAY_HOURS.toFixed(1),
  });
});

it('keeps the Swift store in the App Group of the entitlements', () => {
  const [appGroupId] = createConfig().ios.entitlements['com.apple.security.application-groups'];

  const source = readFileSync(`${SURFACES_MODULE}/ios/Store/SurfaceStore.swift`, 'utf8');

  expect(source).toContain(`appGroupId = "${appGroupId}"`);
});

it('registers the scheme of the start link', () => {
  expect(START_LINK_URL).toBe(`${createConfig().scheme}://start`);
});

it('colours the splash screen and the Apple targets from the dark palette', () => {
  expect(createConfig()).toMatchObject({
    primaryColor: PALETTES.dark.accent,
    backgroundColor: PALETTES.dark.background,
  });
});

it('colours the Android widget from the dark palette', () => {
  const colors = readEntries(`${SURFACES_RESOURCES}/values/colors.xml`, ANDROID_RESOURCE_PATTERN);

  expect(colors).toEqual({
    accalmie_accent: PALETTES.dark.accent,
    accalmie_accent_tint: PALETTES.dark.accentTint,
    accalmie_background: PALETTES.dark.background,
  });
});
