import { passwordResetSchema } from '@fishing-chart/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { requestResetCode, resetPassword } from '../accountActions';
import { CodeStep } from './CodeStep';
import { CredentialFields } from './CredentialFields';
import { SubmitFooter } from './SubmitFooter';
import { useCodeRequest } from './useCodeRequest';

const detailsSchema = passwordResetSchema.omit({ code: true });
type Details = z.infer<typeof detailsSchema>;

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { session } = useDeviceStores();
  const { sendCode, sentCode, errorMessage } = useCodeRequest(({ email }: Details) =>
    requestResetCode(session, email),
  );
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const submitForm = form.handleSubmit(sendCode);

  if (sentCode) {
    return (
      <CodeStep
        title="Check your e-mail"
        recipient={sentCode.details.email}
        submitLabel="Reset password"
        sentCode={sentCode}
        onSubmit={(code) => resetPassword(session, { ...sentCode.details, code })}
      />
    );
  }
  return (
    <Screen
      footer={<SubmitFooter label="Send code" errorMessage={errorMessage} onPress={submitForm} />}
    >
      <Text color="textMuted">
        Choose a new password and we’ll e-mail a code to confirm it. Your other devices will ask you
        to sign in again.
      </Text>
      <FormProvider {...form}>
        <CredentialFields isNewPassword passwordLabel="New password" onSubmit={submitForm} />
      </FormProvider>
    </Screen>
  );
}
