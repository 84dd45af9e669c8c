/** Something that the operator can put right. It is printed without a stack trace. */
export class OperatorError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
