import { randomIds } from './randomIds';

const UUID_V4_PATTERN =
  /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

describe('randomIds', () => {
  it('creates a version 4 UUID', () => {
    expect(randomIds.createUuid()).toMatch(UUID_V4_PATTERN);
  });

  it('creates a different UUID on each call', () => {
    expect(randomIds.createUuid()).not.toBe(randomIds.createUuid());
  });
});
