import { useRef, useState } from 'react';

import { ask, type Question } from '../question';
import { showFailure } from '../toast';

interface RunOptions {
  /** Asked first; the task runs only on a yes. */
  question?: Question;
  /** By default a failure becomes a toast. */
  onFailure?: (error: Error) => void;
}

export interface Action {
  isBusy: boolean;
  /** Runs one task at a time, so a double tap does nothing twice. */
  run: (task: () => Promise<unknown>, options?: RunOptions) => void;
}

export function useAction(): Action {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function perform(task: () => Promise<unknown>, question?: Question): Promise<void> {
    if (question && !(await ask(question))) return;
    setIsBusy(true);
    await task();
  }

  return {
    isBusy,
    run(task, { question, onFailure = ({ message }: Error) => showFailure(message) } = {}) {
      if (isRunning.current) return;
      isRunning.current = true;
      perform(task, question)
        .catch(onFailure)
        .finally(() => {
          isRunning.current = false;
          setIsBusy(false);
        });
    },
  };
}
