import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, TextField } from '../../components/ui';
import { useSession } from '../../context/session';
import { CodeStep } from './components/CodeStep';
import { ProblemNotice } from './components/ProblemNotice';
import { ProviderButtons } from './components/ProviderButtons';
import { SignInFrame } from './components/SignInFrame';
import { useSignIn } from './useSignIn';

const resolver = zodResolver(signInRequestSchema);

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { isUnreadable, ending } = useSession();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submit = handleSubmit(({ email }) => signIn.takeStep({ claim: { email } }));

  if (signIn.awaitingCode) return <CodeStep signIn={signIn} claim={signIn.awaitingCode} />;
  return (
    <SignInFrame title={t('common.appName')} message={t('signIn.tagline')}>
      {isUnreadable ? <Notice message={t('signIn.unreadable')} /> : null}
      {ending && ending !== 'signedOut' ? <Notice message={t(`signIn.endings.${ending}`)} /> : null}
      <TextField
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
        error={fieldState.error && t('signIn.errors.email')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
      />
      <ProblemNotice signIn={signIn} />
      <Button label={t('signIn.sendCode')} isBusy={signIn.underWay === 'mail'} onPress={submit} />
      <ProviderButtons signIn={signIn} />
    </SignInFrame>
  );
}
