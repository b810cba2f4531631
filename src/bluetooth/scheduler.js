/**
 * @typedef {object} Scheduler
 * @property {() => number} now
 * @property {(dueMs: number, callback: () => void) => () => void} scheduleAt Calls back at once if
 *   `dueMs` has passed. Returns a function that cancels.
 * @property {() => void} runDueTasks
 */

/**
 * Timeouts that survive suspended timers. A phone may stop timers in the background and still
 * deliver Bluetooth packets, so each packet calls `runDueTasks`.
 *
 * @param {{ now: () => number }} clock
 * @returns {Scheduler}
 */
export function createScheduler(clock) {
  const tasks = new Set();

  function cancelTask(task) {
    clearTimeout(task.timer);
    return tasks.delete(task);
  }

  function runTask(task) {
    if (cancelTask(task)) task.callback();
  }

  return {
    now: () => clock.now(),
    scheduleAt(dueMs, callback) {
      const task = { dueMs, callback };
      const delayMs = dueMs - clock.now();
      tasks.add(task);
      if (delayMs > 0) task.timer = setTimeout(() => runTask(task), delayMs);
      else runTask(task);
      return () => cancelTask(task);
    },
    runDueTasks() {
      [...tasks].filter(({ dueMs }) => dueMs <= clock.now()).forEach(runTask);
    },
  };
}
