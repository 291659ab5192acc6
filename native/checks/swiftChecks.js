import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DATASET_PATH, SNAPSHOT_PATH } from '../../intents/rules/intentPaths.js';
import { HANDLERS_BY_ACTION } from '../../intents/rules/runIntent.js';
import { NO_LOCATION_MODEL } from '../../widget/rules/widgetModel.js';

const INTENT_NAMES = [
  'ShowCardIntent',
  'CheckInIntent',
  'MarkVisitedIntent',
  'RateIntent',
  'GetNearbyMuseumsIntent',
  'CheckCoverageIntent',
];

registerDynamicLanguage({ swift: swiftLanguage });

/** The parser recovers from a missing token by inserting an empty node instead of an error. */
function findSyntaxErrorLines(node) {
  const isMissingToken = node.text() === '' && !node.isNamed();
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}

export function registerSwiftChecks(projectRoot) {
  const readSource = (filePath) => readFileSync(path.join(projectRoot, filePath), 'utf8');
  const swiftPaths = ['native', 'ios'].flatMap((directory) =>
    readdirSync(path.join(projectRoot, directory), { recursive: true })
      .filter((filePath) => filePath.endsWith('.swift'))
      .map((filePath) => path.join(directory, filePath)),
  );
  const shortcutsSource = readSource('native/intents/RotundaShortcuts.swift');
  const runtimeSource = readSource('native/intents/IntentRuntime.swift');

  for (const swiftPath of swiftPaths) {
    test(`parses ${swiftPath}`, () => {
      assert.deepEqual(findSyntaxErrorLines(parse('swift', readSource(swiftPath)).root()), []);
    });
  }

  for (const intentName of INTENT_NAMES) {
    test(`${intentName} has an App Shortcut and requires an unlocked device`, () => {
      const intentSource = readSource(`native/intents/${intentName}.swift`);
      assert.ok(shortcutsSource.includes(`intent: ${intentName}()`));
      assert.match(intentSource, /authenticationPolicy.* = \.requiresLocalDeviceAuthentication/);
    });
  }

  test('names the application in every Siri phrase', () => {
    const phraseLists = shortcutsSource.match(/phrases: \[[^\]]+\]/g);
    const phrases = phraseLists.flatMap((phraseList) => phraseList.match(/".+"/g));
    phrases.forEach((phrase) => assert.match(phrase, /\\\(\.applicationName\)/));
  });

  test('requests exactly the actions that runIntent handles', () => {
    const [, actionList] = runtimeSource.match(/enum Action.*\n\s+case (.+)/);
    assert.deepEqual(actionList.split(', '), Object.keys(HANDLERS_BY_ACTION));
  });

  test("shows the widget's no-location text before the first launch", () => {
    const texts = readSource('native/widget/NearbyMuseumsView.swift').match(/(?<=Text\(")[^"]+/g);
    assert.deepEqual(texts, [NO_LOCATION_MODEL.title, NO_LOCATION_MODEL.message]);
  });

  test('reads the files that the app writes', () => {
    const paths = runtimeSource.match(/(?<=readJson\(path: ")[^"]+/g);
    assert.deepEqual(paths, [SNAPSHOT_PATH, DATASET_PATH]);
  });
}
