import { expect, test } from 'vitest';
import { fileNameSchema, fitFileName } from './file-name.ts';

test.each([
  ['Договор №5.pdf', 'application/pdf', 'Договор №5.pdf'],
  ['Scan.JPEG', 'image/jpeg', 'Scan.JPEG'],
  ['IMG_0412.HEIC', 'image/jpeg', 'IMG_0412.jpg'],
  ['Contract v1.2', 'application/pdf', 'Contract v1.2.pdf'],
] as const)('names %s of type %s as %s', (name, contentType, expected) => {
  expect(fitFileName(name, contentType)).toBe(expected);
});

test('shortens a long name and keeps its extension', () => {
  expect(fitFileName(`${'a'.repeat(300)}.pdf`, 'application/pdf')).toBe(`${'a'.repeat(196)}.pdf`);
});

test('replaces path separators and control characters', () => {
  expect(fileNameSchema.assert('12/2026\r\n.pdf')).toBe('12_2026__.pdf');
});

test('composes the decomposed letters that iOS reports', () => {
  expect(fileNameSchema.assert('Мой.pdf'.normalize('NFD'))).toBe('Мой.pdf');
});
