import { useEffect, useState } from 'react';
import { subscribeToPreviewState } from '../previewState';

/**
 * Follows a value that the panel shares with the previewed phone.
 *
 * @template T
 * @param {() => T} readValue The same function on every render.
 * @returns {[T, () => void]} The value, and a function that reads it again. Call that after the
 *   panel's own changes, of which the browser notifies only the other frame.
 */
export function usePreviewValue(readValue) {
  const [value, setValue] = useState(readValue);
  useEffect(() => subscribeToPreviewState(() => setValue(readValue())), [readValue]);
  return [value, () => setValue(readValue())];
}
