import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { commonWords } from '../i18n/common';
import { wordsNow } from '../i18n/words';
import { ask } from '../question';
import { showToast } from '../toast';
import { useBrowserGuard } from './useBrowserGuard';
import type { FormStatus } from './useForm';

/** Asks before unsaved text is left behind. Leaving during a save waits for it, and is dropped if it fails. */
export function useLeaveGuard({ isDirty, isBusy, stage }: FormStatus): void {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void; stage: FormStatus['stage'] }>();

  useBrowserGuard(isDirty || isBusy);
  usePreventRemove(isDirty || isBusy || held !== undefined, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (stage() === 'saving') return setHeld({ leave, stage });
    setHeld(undefined);
    if (stage() === 'saved' || !isDirty) return leave();
    const words = wordsNow(commonWords);
    void ask({
      title: words.discardTitle,
      hint: words.discardHint,
      action: words.discard,
      isDestructive: true,
    }).then((isSure) => isSure && leave());
  });

  useEffect(() => {
    if (!held) return;
    // A moment later, by when a form that has saved has gone where it means to, in place of the held step.
    const timer = setTimeout(() => {
      if (held.stage() === 'saving') return showToast(wordsNow(commonWords).stillSaving);
      setHeld(undefined);
      if (held.stage() === 'saved') held.leave();
    });
    return () => clearTimeout(timer);
  }, [held, isBusy]);
}
