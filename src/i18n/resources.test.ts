import { resources } from './resources';

function listPlaceholders(dictionary: object, prefix = ''): [key: string, names: string[]][] {
  return Object.entries(dictionary).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{\w+\}\}/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('each Spanish text has the placeholders of its English one', () => {
  expect(Object.fromEntries(listPlaceholders(resources.es))).toEqual(
    Object.fromEntries(listPlaceholders(resources.en)),
  );
});
