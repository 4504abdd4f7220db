export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

export function normalizeSignInCode(input: string): string {
  return input.replace(/\s/g, '');
}

export function normalizeHandle(input: string): string {
  return input.trim().replace(/^@/, '').toLowerCase();
}

/** Trims a single-line name and collapses each run of white space. */
export function normalizeName(input: string): string {
  return input.trim().replace(/\s+/g, ' ');
}
