import {splitByUrls} from '@domain/text/splitByUrls';

const findUrls = text =>
  splitByUrls(text)
    .filter(segment => segment.isUrl)
    .map(segment => segment.text);

test('a URL excludes the punctuation that follows it', () => {
  expect(findUrls('See https://shop.example/a?b=1, or (http://shop.example).')).toEqual([
    'https://shop.example/a?b=1',
    'http://shop.example',
  ]);
});

test('a scheme other than HTTP(S) stays plain text', () => {
  expect(findUrls('tel:987000101 hilanda://delete-account file:///etc')).toEqual([]);
});

test('the segments join to the original text', () => {
  const text = 'Pay at https://shop.example/pay.\nThanks!';
  expect(
    splitByUrls(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});
