import { useEffect, useState } from 'react';

/** Submits the code from an e-mail link when the page opens. */
export function useActionCode(submitCode, actionCode) {
  const [state, setState] = useState({ isPending: true });
  useEffect(() => {
    submitCode(actionCode).then(
      (result) => setState({ result }),
      (error) => setState({ error }),
    );
  }, [submitCode, actionCode]);
  return state;
}
