import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { Language, Parser } from 'web-tree-sitter';
import { APP_DIRECTORY } from './prebuild.ts';

const SOURCE_DIRECTORY = join(APP_DIRECTORY, 'ios-widget');
const GRAMMAR_PATH = createRequire(import.meta.url).resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');
const SCALAR_SHAPES = { String: 'string', URL: 'string', Date: 'date-time', Bool: 'boolean', Double: 'number' };

await Parser.init();
const parser = new Parser().setLanguage(await Language.load(GRAMMAR_PATH));

export const SWIFT_FILE_NAMES = readdirSync(SOURCE_DIRECTORY);
export const readSwift = (fileName) => readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8');
export const parseSwift = (source) => parser.parse(source).rootNode;

/** Returns the position and text of each innermost syntax error under `node`. */
export function listSyntaxErrors(node) {
  if (!node.hasError) return [];
  const innerErrors = node.children.flatMap(listSyntaxErrors);
  return innerErrors.length > 0 ? innerErrors : [`line ${node.startPosition.row + 1}: ${node.text}`];
}

const listChildren = (node, type) => node.namedChildren.filter((child) => child.type === type);

function getTypeShape(root, node) {
  const getInnerShape = () => getTypeShape(root, node.lastNamedChild);
  if (node.type === 'optional_type') return { nullable: getInnerShape() };
  if (node.type === 'array_type') return { array: getInnerShape() };
  if (node.type === 'dictionary_type') return { record: getInnerShape() };
  return SCALAR_SHAPES[node.text] ?? getSwiftShape(root, node.text);
}

/** Returns the shape of the JSON that the `Codable` type named `typeName` decodes. */
export function getSwiftShape(root, typeName) {
  const declarations = listChildren(root, 'class_declaration');
  const body = declarations.find((node) => node.childForFieldName('name').text === typeName).childForFieldName('body');
  if (body.type === 'enum_class_body')
    return { enum: body.descendantsOfType('simple_identifier').map(({ text }) => text) };
  const properties = listChildren(body, 'property_declaration').map((property) => {
    const [annotation] = listChildren(property, 'type_annotation');
    return [property.childForFieldName('name').text, getTypeShape(root, annotation.lastNamedChild)];
  });
  return { object: Object.fromEntries(properties) };
}

/** Returns the shape of the JSON that a zod `schema` accepts, in the same form as `getSwiftShape`. */
export function getSchemaShape(schema) {
  switch (schema.type) {
    case 'nullable':
      return { nullable: getSchemaShape(schema.unwrap()) };
    case 'array':
      return { array: getSchemaShape(schema.element) };
    case 'record':
      return { record: getSchemaShape(schema.valueType) };
    case 'enum':
      return { enum: schema.options };
    case 'object': {
      const properties = Object.entries(schema.shape).map(([key, value]) => [key, getSchemaShape(value)]);
      return { object: Object.fromEntries(properties) };
    }
    default:
      return schema.format === 'datetime' ? 'date-time' : schema.type;
  }
}
