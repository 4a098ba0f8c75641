import { useContext, useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FormStatus } from '@/lib/hooks/useForm';
import { useLeaveGuard } from '@/lib/hooks/useLeaveGuard';
import { space } from '@/lib/theme/tokens';

import { Button } from '../ui/Button';
import { PageErrorsContext, usePageErrors } from '../ui/errorsInView';
import { ErrorText } from '../ui/Field';
import { layout } from '../ui/layout';

/** The scrolling page that a form's fields sit on. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [errors, scrolling] = usePageErrors();
  return (
    <ScrollView
      {...scrolling}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom: bottom + space.form }]}
    >
      <PageErrorsContext value={errors}>{children}</PageErrorsContext>
    </ScrollView>
  );
}

interface SubmitProps {
  form: FormStatus;
  label: string;
  look?: 'destructive';
  onPress: () => void;
}

/** A form's button, under the reason its last save failed. It scrolls to what is wrong, and guards unsaved text. */
export function Submit({ form, ...button }: SubmitProps): ReactNode {
  const errors = useContext(PageErrorsContext);
  useLeaveGuard(form);
  useEffect(() => {
    if (form.failures > 0) errors?.reveal();
  }, [errors, form.failures]);

  return (
    <View style={layout.stack}>
      <ErrorText>{form.failure}</ErrorText>
      <Button {...button} testID="submit" isBusy={form.isBusy} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { padding: space.form, paddingTop: space.gap, gap: space.form } });
