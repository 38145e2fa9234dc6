import { parsePlate } from '../../functions/domain/plates.js';
import { createProfileSchema, verifyCodeSchema } from '../../functions/domain/schemas/account.js';
import { labelField } from '../../functions/domain/schemas/fields.js';
import { parseMobileNumber, parseWholeRupees } from '../../functions/domain/text.js';

describe('parseMobileNumber', () => {
  test.each([
    '9876543210',
    '98765 43210',
    '+91-98765-43210',
    '098765 43210',
    '91 98765 43210',
    '0091 9876543210',
    '(+91) 98765.43210',
    '\u202a+91\u00a098765\u201143210\u202c',
    '౯౮౭౬౫౪౩౨౧౦',
    ' 9876543210\n',
    'tel:+919876543210',
  ])('normalizes %j', (text) => expect(parseMobileNumber(text)).toBe('+919876543210'));

  test('keeps a national number that starts with 91', () => {
    expect(parseMobileNumber('9198765432')).toBe('+919198765432');
  });

  test.each([
    '',
    '987654321',
    '98765432101',
    '040 2345 6789',
    '+1 415 555 0100',
    '9876543210 / 9123456780',
  ])('rejects %j', (text) => expect(parseMobileNumber(text)).toBeNull());
});

describe('parseWholeRupees', () => {
  test.each([
    ['40', 4000],
    ['₹ 40', 4000],
    ['Rs. 40/-', 4000],
    ['40.00', 4000],
    ['౪౦', 4000],
    ['1,200', 120000],
  ])('reads %j', (text, expected) => expect(parseWholeRupees(text)).toBe(expected));
  test.each(['', '40.50', '40,5', '1.200', '-40', '4 0', '4e1'])('rejects %j', (text) =>
    expect(parseWholeRupees(text)).toBeNull(),
  );
});

describe('the sign-in code', () => {
  const parseCode = (code) => verifyCodeSchema.safeParse({ phone: '9876543210', code }).data?.code;

  test.each([
    '012345',
    '012 345',
    '012-345',
    '012345 is your Veldam code. It is valid for 5 minutes.',
  ])('reads %j', (text) => expect(parseCode(text)).toBe('012345'));
  test.each(['12345', '1234567', '111111 or 222222'])('rejects %j', (text) =>
    expect(parseCode(text)).toBeUndefined(),
  );
});

describe('the profile', () => {
  const now = Date.parse('2027-03-01T00:10:00+05:30');
  const parseProfile = (overrides) =>
    createProfileSchema(now).safeParse({
      name: 'Sai',
      gender: 'male',
      dob: '1990-01-01',
      photoUrl: null,
      ...overrides,
    });

  test.each(['K.V.S.N. Raju', 'రామ్‌చరణ్', "Mary D'Souza", 'Abdul-Rahim'])(
    'keeps the name %j',
    (name) => expect(parseProfile({ name }).data.name).toBe(name),
  );
  test.each(['  ', '12345', '<b>Sai</b>', 'a'.repeat(61)])('rejects the name %j', (name) =>
    expect(parseProfile({ name }).success).toBe(false),
  );
  test.each([
    ['2009-03-01', true],
    ['2009-03-02', false],
    ['1990-02-30', false],
  ])('counts age in IST: dob %s is accepted=%s', (dob, expected) =>
    expect(parseProfile({ dob }).success).toBe(expected),
  );
});

test('a pasted label loses line breaks and direction overrides', () => {
  expect(labelField.parse(' Benz\r\n\tCircle\u202e ')).toBe('Benz Circle');
});

describe('parsePlate', () => {
  test.each([
    ['ts09ea1234', 'TS 09 EA 1234'],
    ['TS-09-EA-1234 ', 'TS 09 EA 1234'],
    ['AP 9 AB 123', 'AP 09 AB 0123'],
    ['TG 09 0001', 'TG 09 0001'],
    ['tg090001', 'TG 09 0001'],
    ['22 BH 1234 AA', '22 BH 1234 AA'],
    ['22bh1234a', '22 BH 1234 A'],
  ])('reads %j as %s', (text, expected) => expect(parsePlate(text)).toBe(expected));

  test.each(['', 'TG9123', 'TS 09 EA 12345', '1234', 'TS 09 EA'])('rejects %j', (text) =>
    expect(parsePlate(text)).toBeNull(),
  );
});
