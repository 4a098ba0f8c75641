import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTE } from '@/domain/koreaTime';
import { CallError } from '@/lib/api/client';
import { useAction } from '@/lib/hooks/useAction';
import { commonWords } from '@/lib/i18n/common';
import { formatRecent } from '@/lib/i18n/dates';
import { signInWords } from '@/lib/i18n/signIn';
import { useLanguage } from '@/lib/i18n/words';
import { requestCode, signIn } from '@/lib/session';
import { space } from '@/lib/theme/tokens';
import { showToast } from '@/lib/toast';
import { wasSignedOut } from '@/store/session';
import { useSignal } from '@/store/signal';

import { LanguageChips } from './LanguageChips';
import { PrivacyLink } from './PrivacyLink';
import { FormPage } from '../shell/FormBody';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { layout } from '../ui/layout';
import { Mark } from '../ui/Mark';
import { Text } from '../ui/Text';

/** After these a code may still come, or an earlier one may still be good. */
const mayHaveCode = (failure?: Error): boolean =>
  failure instanceof CallError &&
  (failure.status === 0 || ['code_not_sent', 'too_many_codes'].includes(failure.body.code));

export function SignIn(): ReactNode {
  const language = useLanguage();
  const words = signInWords[language];
  const common = commonWords[language];
  const isReturning = useSignal(wasSignedOut);
  const { run, isBusy } = useAction();
  const [contact, setContact] = useState('');
  const [code, setCode] = useState('');
  const [step, setStep] = useState<'contact' | 'sent' | 'unsure'>('contact');
  const [failure, setFailure] = useState<Error>();

  function attempt(task: () => Promise<unknown>): void {
    setFailure(undefined);
    run(task, { onFailure: setFailure });
  }
  const sendCode = (): void =>
    attempt(async () => {
      await requestCode(contact);
      if (step !== 'contact') showToast(words.sentAgain);
      setCode('');
      setStep('sent');
    });
  const verify = (): void => attempt(() => signIn({ contact, code }));

  const lockedUntil = failure instanceof CallError ? failure.body.lockedUntil : undefined;
  // Rounded up, since the time is shown to the minute.
  const error = lockedUntil
    ? `${failure?.message} ${words.lockedUntil(formatRecent(Date.parse(lockedUntil) + MINUTE - 1, language))}`
    : failure?.message;
  const retryLabel = failure instanceof CallError && failure.status === 0 ? common.retry : undefined;

  return (
    <FormPage>
      <View style={styles.brand}>
        <Mark size={56} />
        <Text variant="title" role="heading">
          {common.appName}
        </Text>
        <Text tone="secondary">{isReturning ? words.wasSignedOut : words.tagline}</Text>
      </View>
      {step !== 'contact' ? (
        <>
          <TextField
            key="code"
            testID="code-input"
            label={words.code}
            hint={(step === 'sent' ? words.codeSent : words.codeHint)(contact.trim())}
            error={error}
            value={code}
            onChange={setCode}
            onSubmitEditing={verify}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <View style={layout.stack}>
            <Button
              testID="verify-code"
              label={words.signIn}
              isBusy={isBusy}
              isDisabled={code.trim() === ''}
              onPress={verify}
            />
            <Button look="text" label={words.sendAgain} onPress={sendCode} />
            <Button
              look="text"
              label={words.otherContact}
              onPress={() => attempt(async () => setStep('contact'))}
            />
          </View>
        </>
      ) : (
        <>
          <TextField
            key="contact"
            testID="contact-input"
            label={words.contact}
            placeholder={words.contactExample}
            hint={words.contactUse}
            error={error}
            value={contact}
            onChange={setContact}
            onSubmitEditing={sendCode}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            testID="send-code"
            label={retryLabel ?? words.sendCode}
            isBusy={isBusy}
            onPress={sendCode}
          />
          {mayHaveCode(failure) && (
            <Button
              look="outline"
              label={words.haveCode}
              onPress={() => attempt(async () => setStep('unsure'))}
            />
          )}
          <LanguageChips />
          <PrivacyLink />
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({ brand: { gap: space.gap, marginTop: 56, marginBottom: space.gap } });
