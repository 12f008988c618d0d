/** The words of a thrown error, or of one that the store has serialised. */
export function errorMessage(error: unknown): string {
  const { message } = Object(error) as { message?: unknown };
  return typeof message === 'string' && message !== '' ? message : 'Something went wrong. Try again.';
}
