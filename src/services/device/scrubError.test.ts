import { scrubError } from './scrubError';

test.each([
  ['alex@example.com', '[redacted]'],
  ['3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f', '[redacted]'],
  ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2ln', 'Bearer [redacted]'],
  ['dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk', '[redacted]'],
  ['lowtop://search?query=dunk', 'lowtop://search[redacted]'],
])('removes %s from the message', (text, expected) => {
  expect(scrubError(new Error(`Failed for ${text} today`)).message).toBe(
    `Failed for ${expected} today`,
  );
});

test('keeps the stack frames without the original message', () => {
  const error = new TypeError('Bad alex@example.com');

  const { stack } = scrubError(error);

  expect(stack).toBe(error.stack?.replace('alex@example.com', '[redacted]'));
});

test('drops the properties of an error', () => {
  const error = Object.assign(new Error('Failed'), { headers: { Authorization: 'Bearer a' } });

  expect(scrubError(error)).not.toHaveProperty('headers');
});

test('reports only the type of a thrown value that is not an error', () => {
  expect(scrubError({ email: 'alex@example.com' }).message).toBe(
    'A value of type object was thrown',
  );
});
