import {useEffect, useEffectEvent, useRef} from 'react';

/** Runs `action` on unmount, unless the returned function was called before. */
export function useUnmountAction(action: () => void): () => void {
  const isSkippedRef = useRef(false);
  const runAction = useEffectEvent(() => {
    if (!isSkippedRef.current) {
      action();
    }
  });
  useEffect(() => () => runAction(), []);
  return () => {
    isSkippedRef.current = true;
  };
}
