export const halfCharacter = /[\ud800-\udfff]/gu;

/**
 * The value with a replacement mark for each half of a character in its texts. JSON can carry such
 * a half, from an emoji that was cut in two, and Firestore refuses any request that holds one.
 */
export function wellFormed<Value>(value: Value): Value {
  if (typeof value === 'string') {
    return value.replace(halfCharacter, '\ufffd') as Value;
  }
  if (Array.isArray(value)) {
    return value.map(wellFormed) as Value;
  }
  return value && typeof value === 'object'
    ? (Object.fromEntries(
        Object.entries(value).map(([key, each]) => [key, wellFormed(each)]),
      ) as Value)
    : value;
}
