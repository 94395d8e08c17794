import { useEffect, useRef, useState } from 'react';
import { useServices } from '../useServices';

/** Asks for the camera on mount. Returns true once it is granted; otherwise calls `onDenied`. */
export function useCameraPermission(onDenied) {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState(false);
  const onDeniedRef = useRef(onDenied);
  onDeniedRef.current = onDenied;

  useEffect(() => {
    let isMounted = true;
    function handleAnswer(permission) {
      if (!isMounted) return;
      if (permission === 'granted') setIsGranted(true);
      else onDeniedRef.current();
    }
    camera.requestPermission().then(handleAnswer, () => handleAnswer('denied'));
    return () => {
      isMounted = false;
    };
  }, [camera]);

  return isGranted;
}
