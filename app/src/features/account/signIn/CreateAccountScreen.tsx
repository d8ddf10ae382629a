import { signUpSchema } from '@fishing-chart/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useDeviceStores } from '../../../shell/storeContexts';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { FormField } from '../../../ui/FormField';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { LegalButtons } from '../../legal/legalLinks';
import { TermsField } from '../../legal/TermsField';
import { requestSignUpCode, signUp } from '../accountActions';
import { CodeStep } from './CodeStep';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
  NEXT_KEY_PROPS,
  usePasswordFieldProps,
} from './fields';
import { SubmitFooter } from './SubmitFooter';
import { useSignInRequest } from './useSignInRequest';

const detailsSchema = signUpSchema.omit({ code: true });

export function CreateAccountScreen() {
  const { session } = useDeviceStores();
  const [details, setDetails] = useState<z.infer<typeof detailsSchema> | null>(null);
  const passwordFieldProps = usePasswordFieldProps('new-password');
  const { runRequest, errorMessage } = useSignInRequest();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { displayName: '', email: '', password: '', hasAcceptedTerms: false },
  });
  const sendCode = handleSubmit((values) =>
    runRequest(async () => {
      await requestSignUpCode(session, values.email);
      setDetails(values);
    }),
  );

  if (details) {
    return (
      <CodeStep
        title="Check your e-mail"
        recipient={details.email}
        submitLabel="Create account"
        onSubmit={(code) => signUp(session, { ...details, code })}
        onResend={() => requestSignUpCode(session, details.email)}
        onBack={() => setDetails(null)}
      />
    );
  }
  const footer = (
    <>
      <TermsField control={control} name="hasAcceptedTerms" />
      <SubmitFooter label="Send code" errorMessage={errorMessage} onPress={sendCode} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Text color="textMuted">
        An account keeps your spots safe if your phone goes overboard. They stay private until you
        share them.
      </Text>
      <FormField
        control={control}
        name="displayName"
        {...NAME_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('email')}
      />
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
        enterKeyHint="send"
        onSubmitEditing={() => void sendCode()}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
      <LegalButtons />
    </Screen>
  );
}
