import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { REPAIR_REASON } from '@/domain/record';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { moderationWords } from '@/lib/i18n/moderation';
import { useWords } from '@/lib/i18n/words';
import { colors, radius, space } from '@/lib/theme/tokens';
import { showToast } from '@/lib/toast';
import type { Reasoned } from '@/types/moderation';

import { Submit } from '../shell/FormBody';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { TextField } from '../ui/Field';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  /** What will happen. */
  hint: string;
  apply: (reasoned: Reasoned) => Promise<void>;
  /** Further choices, shown above the reason. */
  children?: ReactNode;
}

function RemedyForm({ label, hint, apply, children, onClose }: Props & { onClose: () => void }): ReactNode {
  const words = useWords(moderationWords);
  const form = useForm({ reason: '' }, ({ reason }) => ({ reason: checkText(reason, REPAIR_REASON) }));
  const submit = (): void =>
    form.submit(async (reasoned) => {
      await apply(reasoned);
      showToast(words.done);
      onClose();
    });

  return (
    <View style={styles.panel}>
      <Text>{hint}</Text>
      {children}
      <TextField {...form.field('reason')} label={words.reason} hint={words.reasonHint} />
      <Submit form={form} label={label} onPress={submit} />
      <Button look="text" label={words.cancel} onPress={onClose} />
    </View>
  );
}

/** A curator's action, for a wrapping row: a chip that opens, in place, what it will do and a field for the reason. */
export function Remedy(props: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <RemedyForm {...props} onClose={() => setIsOpen(false)} />
  ) : (
    <Chip label={props.label} onPress={() => setIsOpen(true)} />
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    gap: space.loose,
    padding: space.loose,
    marginVertical: space.tight,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
});
