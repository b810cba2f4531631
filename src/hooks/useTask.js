import { useState } from 'react';

/**
 * Tracks a request that a button starts.
 *
 * @returns {{ runTask: (task: () => Promise<unknown>) => Promise<{ error: object | null }>, isBusy: boolean, error: object | null }}
 */
export function useTask() {
  const [state, setState] = useState({ isBusy: false, error: null });

  async function runTask(task) {
    setState({ isBusy: true, error: null });
    const error = await task().then(
      () => null,
      (taskError) => taskError,
    );
    setState({ isBusy: false, error });
    return { error };
  }

  return { runTask, ...state };
}
