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
