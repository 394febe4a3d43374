import { InputError } from './inputError';

/** Returns the column names in lower case. `location` names the file and line in an error. */
export function parseCsvHeader(text: string, requiredColumns: readonly string[], location: string): string[] {
  const names = text.split(',').map((name) => name.replaceAll('"', '').trim().toLowerCase());

  const repeatedName = names.find((name, columnIndex) => name !== '' && names.indexOf(name) < columnIndex);
  if (repeatedName) throw new InputError(`${location}: column ${JSON.stringify(repeatedName)} occurs twice`);

  const missingName = requiredColumns.find((name) => !names.includes(name));
  if (missingName)
    throw new InputError(`${location}: the comma-separated header has no column ${missingName}`);
  return names;
}
