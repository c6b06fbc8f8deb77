import { createContext, use, type ComponentProps, type ReactElement } from 'react';
import { TextInput } from 'react-native';

/** False inside an Android modal until its window has input focus. Android ignores an earlier keyboard request. */
export const CanShowKeyboardContext = createContext(true);

/** A `TextInput` whose `autoFocus` also opens the keyboard inside a modal. */
export function BaseTextInput({ autoFocus = false, ...props }: ComponentProps<typeof TextInput>): ReactElement {
  const shouldFocus = use(CanShowKeyboardContext) && autoFocus;
  // `autoFocus` acts only on mount, so the key remounts the input.
  return <TextInput key={String(shouldFocus)} {...props} autoFocus={shouldFocus} />;
}
