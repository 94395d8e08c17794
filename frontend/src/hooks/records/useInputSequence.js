import { useState } from 'react';

/**
 * Returns a function that gives the form input `name` its props, with which the keyboard's Next key
 * focuses the following mounted input of `names`.
 */
export function useInputSequence(names) {
  const [inputsByName] = useState(() => new Map());

  function focusNextInput(name) {
    const nextName = names.slice(names.indexOf(name) + 1).find((other) => inputsByName.get(other));
    inputsByName.get(nextName)?.focus();
  }

  return (name) => ({
    name,
    ref: (input) => void inputsByName.set(name, input),
    ...(name !== names.at(-1) && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focusNextInput(name),
    }),
  });
}
