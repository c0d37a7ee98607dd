import {formatCustomValue} from '@domain/contacts/customFields';
import {DuplicateFinder} from '@domain/contacts/duplicates';
import {mergeFields} from '@domain/contacts/mergeFields';
import {blankContact, contactCollections, contactLabel} from '@domain/contacts/records';
import {formatsOf} from '@domain/workspace/formats';

function createContact(fields) {
  const contact = {...blankContact('manual', 0), ...fields};
  return {...contact, ...contactCollections.contacts.derive(contact)};
}

function findPairs(...contacts) {
  const finder = new DuplicateFinder();
  contacts.forEach(fields => finder.add(createContact(fields)));
  return finder.pairs.map(({contactIds}) => contactIds);
}

test('a contact without a name is labelled by its company', () => {
  const contact = createContact({company: 'Taller Sol', phones: ['+51987000201']});
  expect(contactLabel(contact)).toBe('Taller Sol');
});

test('a contact is found by a code in a custom field, such as a tax id', () => {
  expect(createContact({customFields: {ruc: '20500007919'}}).searchKeys).toContain('205000');
});

test('a custom number is shown without rounding', () => {
  const formats = formatsOf({language: 'es', country: 'AR', currency: 'ARS', timeZone: 'UTC'});
  expect(formatCustomValue(1.125, 'number', formats)).toBe('1,125');
});

test('a merge keeps the fields that no form shows', () => {
  const hiddenFields = {
    bouncedEmails: ['old@example.com'],
    qualification: {need: 'Brake pads'},
    distinctFrom: ['namesake'],
    isApproximate: true,
  };
  const other = createContact({...hiddenFields, lat: -12, lng: -77});
  expect(mergeFields(createContact({}), other)).toMatchObject(hiddenFields);
});

describe('duplicate suggestions', () => {
  test('match a name written with its surnames first', () => {
    expect(
      findPairs({id: 'a', names: 'Ana Rojas Paz'}, {id: 'b', names: 'ROJAS PAZ, Ana'}),
    ).toEqual([['a', 'b']]);
  });

  test('do not match swapped surnames', () => {
    expect(findPairs({id: 'a', names: 'Ana Rojas Paz'}, {id: 'b', names: 'Ana Paz Rojas'})).toEqual(
      [],
    );
  });

  test('pair two namesakes that are both distinct from a third', () => {
    const names = 'Ana Ruiz';
    expect(
      findPairs(
        {id: 'a', names, distinctFrom: ['b']},
        {id: 'b', names, distinctFrom: ['a', 'c']},
        {id: 'c', names, distinctFrom: ['b']},
      ),
    ).toEqual([['a', 'c']]);
  });
});
