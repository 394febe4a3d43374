import { en } from './en';
import { fr } from './fr';
import { nl } from './nl';

function getPlaceholders(messages: object) {
  return JSON.parse(JSON.stringify(messages), (_key, value) =>
    typeof value === 'string' ? new Set(value.match(/{{\w+}}/g)) : value,
  );
}

it.each(Object.entries({ nl, fr }))(
  'gives every %s message the placeholders of the English one',
  (_language, messages) => {
    expect(getPlaceholders(messages)).toEqual(getPlaceholders(en));
  },
);
