/** `AP` for `Anna Petrova`. */
export function formatInitials(fullName: string): string {
  const words = fullName.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}
