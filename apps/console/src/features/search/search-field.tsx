import { TextInput } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useRef, type ReactElement, type SubmitEvent } from 'react';
import { createSearchParams, useNavigate, useSearchParams } from 'react-router';
import { useIsPhone } from '../../components/use-is-phone';

export function SearchField(): ReactElement {
  const isPhone = useIsPhone();
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const inputRef = useRef<HTMLInputElement>(null);
  useHotkeys([['/', (): void => inputRef.current?.select()]]);

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    const query = inputRef.current?.value.trim();
    if (query) void navigate({ pathname: '/search', search: createSearchParams({ query }).toString() });
  }

  return (
    <form role="search" onSubmit={handleSubmit}>
      <TextInput
        ref={inputRef}
        type="search"
        aria-label="Search"
        aria-keyshortcuts="/"
        placeholder={isPhone ? 'Search' : 'Name, phone, email, plate or reference'}
        defaultValue={searchParams.get('query') ?? ''}
        variant="filled"
        maw={420}
        leftSection={<Search size={18} />}
        leftSectionPointerEvents="none"
      />
    </form>
  );
}
