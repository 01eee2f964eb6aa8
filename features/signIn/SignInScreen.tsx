import { zodResolver } from '@hookform/resolvers/zod';
import { sessionSchema, signInRequestSchema } from '@rowlark/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Screen } from '../../components/layout';
import { Button, Notice, Text, TextField } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { call, type BackendError } from '../../services/backend/backend';

export function SignInScreen(): ReactNode {
  const { backend } = useServices();
  const { begin } = useSession();
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '' },
  });
  const { mutate, isPending, error } = useMutation<void, BackendError, z.infer<typeof signInRequestSchema>>({
    async mutationFn(body) {
      const request = { method: 'POST', path: '/auth/signin', body } as const;
      if (body.code !== undefined) return begin(await call(backend, request, sessionSchema));
      await call(backend, request, z.object({ sent: z.literal(true) }));
      setSentTo(body.email);
    },
  });
  const submit = handleSubmit((body) => mutate(body));
  const name = sentTo ? 'code' : 'email';
  const problem =
    error?.code === 'wrongCode' || error?.code === 'tooManyRequests' ? error.code : 'unreachable';

  return (
    <Screen
      footer={
        <Button label={t(sentTo ? 'signIn.submit' : 'signIn.sendCode')} isBusy={isPending} onPress={submit} />
      }
    >
      <Text role="heading" variant="display">
        {t('common.appName')}
      </Text>
      <Text tone="secondary">{sentTo ? t('signIn.codeSent', { email: sentTo }) : t('signIn.tagline')}</Text>
      <Controller
        key={name}
        name={name}
        control={control}
        render={({ field, fieldState }) => (
          <TextField
            label={t(`signIn.${name}`)}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            onSubmitEditing={submit}
            inputMode={sentTo ? 'numeric' : 'email'}
            autoCapitalize="none"
            error={fieldState.error && t(`signIn.errors.${name}`)}
          />
        )}
      />
      {error ? <Notice kind="error" message={t(`signIn.errors.${problem}`)} /> : null}
    </Screen>
  );
}
