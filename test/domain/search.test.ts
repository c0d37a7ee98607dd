import {matchesTerms, searchKeysOf, searchTermsOf} from '@domain/search/searchKeys';

const record = {
  searchKeys: searchKeysOf({
    texts: ['José Ñáñez', 'jose.n@correo.pe'],
    phones: ['+51987000101'],
    codes: ['AB-120'],
  }),
};

test.each(['jo', 'JOSÉ', 'nanez jos', 'jose.n@cor', '0101', '987 000 101', 'ab120', 'AB-12'])(
  '%j finds the record',
  typed => {
    expect(matchesTerms(record, searchTermsOf(typed))).toBe(true);
  },
);

test.each(['ose', 'jose ruiz', '98700'])('%j does not', typed => {
  expect(matchesTerms(record, searchTermsOf(typed))).toBe(false);
});

const isMatch = (searchable, query) =>
  matchesTerms({searchKeys: searchKeysOf(searchable)}, searchTermsOf(query));

test.each([
  ['07700 900123', '+447700900123'],
  ['011 4123-4567', '+541141234567'],
  ['011 4123-4567', '+5491141234567'],
  ['(01) 234 5678', '+5112345678'],
  ['099 123 4567', '+593991234567'],
  ['0044 7700 900123', '+447700900123'],
])('the dialled form %j matches the phone %s', (query, phone) => {
  expect(isMatch({phones: [phone]}, query)).toBe(true);
});

test.each(['0', '007', '0071-2345', '00712345678'])(
  '%j matches a code that starts with 0',
  query => {
    expect(isMatch({codes: ['0071-2345678']}, query)).toBe(true);
  },
);

test('a short query keeps its leading 0', () => {
  expect(isMatch({codes: ['7123'], phones: ['+51987007123']}, '0007123')).toBe(false);
});
