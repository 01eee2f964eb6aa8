import { zodResolver } from '@hookform/resolvers/zod';
import { mailedCodeSchema, SIGN_IN_CODE_MINUTES } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, Notice, TextField } from '../../../components/ui';
import type { Claim } from '../../../services/session/awaitedCode';
import { FONTS } from '../../../theme';
import type { SignIn } from '../useSignIn';
import { ProblemNotice } from './ProblemNotice';
import { SignInFrame } from './SignInFrame';

const resolver = zodResolver(z.object({ code: mailedCodeSchema }));

export function CodeStep({ signIn, claim }: { signIn: SignIn; claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control, name: 'code' });
  const [isResent, setIsResent] = useState(false);
  const { takeStep, underWay, problem, startOver } = signIn;
  const submit = handleSubmit(({ code }) => takeStep({ claim, code }));
  const isWrongCode = problem === 'wrongCode';
  const refusal = isWrongCode ? t('signIn.errors.wrongCode') : undefined;

  function resend(): void {
    takeStep({ claim }, () => {
      reset();
      setIsResent(true);
    });
  }

  return (
    <SignInFrame
      title={t('signIn.checkMail')}
      message={t('signIn.codeSent', { email: claim.email, minutes: SIGN_IN_CODE_MINUTES })}
    >
      {claim.social ? <Notice message={t('signIn.confirmOnce')} /> : null}
      <TextField
        label={t('signIn.code')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
        error={fieldState.error ? t('signIn.errors.code') : refusal}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        contentStyle={styles.digits}
      />
      {isWrongCode ? null : <ProblemNotice signIn={signIn} />}
      {isResent && !problem ? <Notice kind="success" message={t('signIn.resent')} /> : null}
      <Button label={t('signIn.submit')} isBusy={underWay === 'code'} onPress={submit} />
      <Button look="tonal" label={t('signIn.resend')} isBusy={underWay === 'mail'} onPress={resend} />
      <Button look="plain" label={t('signIn.otherAddress')} onPress={startOver} />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: FONTS.semibold, fontSize: 20, letterSpacing: 6, textAlign: 'center' },
});
