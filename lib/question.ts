import { createSignal } from '@/store/signal';

export interface Question {
  title: string;
  hint: string;
  /** What the button that goes ahead says. */
  action: string;
  isDestructive?: boolean;
}

export const openQuestion = createSignal<(Question & { answer: (isYes: boolean) => void }) | undefined>(
  undefined,
);

/** Takes the open question away, as a no. */
export const dropQuestion = (): void => openQuestion.get()?.answer(false);

/** Asks before something that cannot be undone. `Alert.alert` would show nothing on the web. */
export const ask = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    dropQuestion();
    openQuestion.set({
      ...question,
      answer(isYes) {
        openQuestion.set(undefined);
        resolve(isYes);
      },
    });
  });
