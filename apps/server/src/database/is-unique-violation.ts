import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DatabaseError && error.code === UNIQUE_VIOLATION_SQLSTATE && error.constraint === constraintName
  );
}
