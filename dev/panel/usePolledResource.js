import { useEffect, useState } from 'react';
import { callDevApi } from '../previewState';

const POLL_INTERVAL_MS = 1000;

/**
 * @param {string} path Below `/dev`.
 * @returns {{ data?: object, error?: Error }} The latest answer.
 */
export function usePolledResource(path) {
  const [result, setResult] = useState({});
  useEffect(() => {
    const loadResource = () =>
      callDevApi(path).then(
        (data) => setResult({ data }),
        (error) => setResult({ error }),
      );
    const timer = setInterval(loadResource, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return result;
}
