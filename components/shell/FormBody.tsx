import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FormStatus } from '@/lib/hooks/useForm';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { ask } from '@/lib/question';
import { space } from '@/lib/theme/tokens';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { layout } from '../ui/layout';

/** The scrolling page that a form's fields sit on. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom: bottom + space.form }]}
    >
      {children}
    </ScrollView>
  );
}

interface SubmitProps {
  form: FormStatus;
  label: string;
  onPress: () => void;
}

/** A form's button, under the reason its last save failed. It also asks before unsaved text is left behind. */
export function Submit({ form, label, onPress }: SubmitProps): ReactNode {
  const words = useWords(commonWords);
  const navigation = useNavigation();

  usePreventRemove(form.isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (form.isSaving()) return leave();
    void ask({
      title: words.discardTitle,
      hint: words.discardHint,
      action: words.discard,
      isDestructive: true,
    }).then((isSure) => isSure && leave());
  });

  return (
    <View style={layout.stack}>
      <ErrorText>{form.failure}</ErrorText>
      <Button testID="submit" label={label} isBusy={form.isBusy} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { padding: space.form, paddingTop: space.gap, gap: space.form } });
