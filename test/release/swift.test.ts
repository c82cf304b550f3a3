// The Swift sources are parsed, not compiled. These tests check their contracts with the TypeScript code.
import { StoredValue } from '@train-times/app/src/model/stored-value';
import { palettes } from '@train-times/app/src/ui/theme';
import { SNAPSHOT_FORMAT, widgetSnapshot } from '@train-times/app/src/widgets/snapshot-schema';
import { MESSAGES } from '@train-times/app/src/widgets/widget-content';
import { entitlement, INSTALL_ID_HEADER } from '@train-times/core/api/entitlement';
import { widgetBoard } from '@train-times/core/api/widget';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { memoryStorage } from '../support/memory-storage.ts';
import { ROOT_DIRECTORY } from './support/prebuild.ts';
import {
  getSchemaShape,
  getSwiftShape,
  listSyntaxErrors,
  parseSwift,
  readSwift,
  SWIFT_FILE_NAMES,
} from './support/swift.ts';

// The theme module imports a React Native hook, which Node cannot load.
vi.mock('react-native', () => ({}));

const allSources = SWIFT_FILE_NAMES.map(readSwift).join('\n');

test('the parser reports invalid Swift', () => {
  expect(listSyntaxErrors(parseSwift('struct Row { let time: }'))).not.toEqual([]);
});

test.each(SWIFT_FILE_NAMES)('%s has no syntax errors', (fileName) => {
  expect(listSyntaxErrors(parseSwift(readSwift(fileName)))).toEqual([]);
});

test.each([
  ['WidgetSnapshot', widgetSnapshot],
  ['WidgetBoard', widgetBoard],
  ['Entitlement', entitlement],
])('%s has the keys, types and optionality of its schema', (typeName, schema) => {
  expect(getSwiftShape(parseSwift(readSwift('Models.swift')), typeName)).toEqual(getSchemaShape(schema));
});

test('reads the snapshot files that the app writes', () => {
  const storage = memoryStorage();
  new StoredValue(storage, SNAPSHOT_FORMAT).write({});
  const fileNames = [...storage.files.keys()].map((name) => `"${name}.json"`);
  expect(readSwift('AppGroup.swift')).toContain(`snapshotFileNames = [${fileNames.join(', ')}]`);
});

test('expects the snapshot version that the app writes', () => {
  expect(readSwift('AppGroup.swift')).toContain(`snapshotVersion = ${SNAPSHOT_FORMAT.version}\n`);
});

test('uses the same app group directory as expo-widgets', () => {
  const librarySource = readFileSync(join(ROOT_DIRECTORY, 'node_modules/expo-widgets/ios/WidgetsModule.swift'), 'utf8');
  const [, directoryName] = /containerUrl\.appendingPathComponent\(("\w+")/.exec(librarySource);
  expect(readSwift('AppGroup.swift')).toContain(`appendingPathComponent(${directoryName})`);
});

test('sends the install id in the header that the server reads', () => {
  expect(readSwift('ApiClient.swift')).toContain(`forHTTPHeaderField: "${INSTALL_ID_HEADER}"`);
});

test('uses only colour tokens that the theme defines', () => {
  const tokens = readSwift('Palette.swift').match(/(?<=findColour\(")\w+/g);
  expect(Object.keys(palettes.light)).toEqual(expect.arrayContaining(tokens));
});

test.each(Object.values(MESSAGES))('has the message "%s"', (message) => {
  expect(allSources).toContain(`"${message}"`);
});
