import { useCallback, useState } from 'react';

/** Returns [{ width, height }, onLayout]; both are 0 until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // On web, a screen that another one covers reports a width of 0.
    if (width === 0) return;
    setSize((current) =>
      current.width === width && current.height === height ? current : { width, height },
    );
  }, []);
  return [size, onLayout];
}
