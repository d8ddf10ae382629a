import { passwordResetSchema } from '@fishing-chart/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useDeviceStores } from '../../../shell/storeContexts';
import { FormField } from '../../../ui/FormField';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { requestResetCode, resetPassword } from '../accountActions';
import { CodeStep } from './CodeStep';
import { EMAIL_FIELD_PROPS, NEXT_KEY_PROPS, usePasswordFieldProps } from './fields';
import { SubmitFooter } from './SubmitFooter';
import { useSignInRequest } from './useSignInRequest';

const detailsSchema = passwordResetSchema.omit({ code: true });

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { session } = useDeviceStores();
  const [details, setDetails] = useState<z.infer<typeof detailsSchema> | null>(null);
  const passwordFieldProps = usePasswordFieldProps('new-password');
  const { runRequest, errorMessage } = useSignInRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const sendCode = handleSubmit((values) =>
    runRequest(async () => {
      await requestResetCode(session, values.email);
      setDetails(values);
    }),
  );

  if (details) {
    return (
      <CodeStep
        title="Check your e-mail"
        recipient={details.email}
        submitLabel="Reset password"
        onSubmit={(code) => resetPassword(session, { ...details, code })}
        onResend={() => requestResetCode(session, details.email)}
        onBack={() => setDetails(null)}
      />
    );
  }
  return (
    <Screen
      footer={<SubmitFooter label="Send code" errorMessage={errorMessage} onPress={sendCode} />}
    >
      <Text color="textMuted">
        Choose a new password and we’ll e-mail a code to confirm it. Your other devices will ask you
        to sign in again.
      </Text>
      <FormField
        control={control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        {...passwordFieldProps}
        label="New password"
        enterKeyHint="send"
        onSubmitEditing={() => void sendCode()}
      />
    </Screen>
  );
}
