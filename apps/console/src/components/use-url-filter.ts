import { useSearchParams } from 'react-router';
import type { z } from 'zod';

/** A filter that is kept in the page's address. `schema` must catch a missing or malformed value. */
export function useUrlFilter<Value>(name: string, schema: z.ZodType<Value>): [Value, (value: string | null) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: string | null): void {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true });
  }

  return [schema.parse(searchParams.get(name) ?? undefined), setValue];
}
