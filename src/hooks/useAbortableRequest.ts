import { useEffect, useRef } from 'react';

/** Aborts the latest request on `abortRequest`, and when the caller unmounts. */
export const useAbortableRequest = () => {
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    createSignal: () => {
      abortController.current = new AbortController();
      return abortController.current.signal;
    },
    abortRequest: () => abortController.current?.abort(),
  };
};
