import { signUpSchema } from '@fishing-chart/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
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
import { CredentialFields } from './CredentialFields';
import { NAME_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps';
import { SubmitFooter } from './SubmitFooter';
import { useCodeRequest } from './useCodeRequest';

const detailsSchema = signUpSchema.omit({ code: true });
type Details = z.infer<typeof detailsSchema>;

export function CreateAccountScreen() {
  const { session } = useDeviceStores();
  const { sendCode, sentCode, errorMessage } = useCodeRequest(({ email }: Details) =>
    requestSignUpCode(session, email),
  );
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { displayName: '', email: '', password: '', hasAcceptedTerms: false },
  });
  const submitForm = form.handleSubmit(sendCode);

  if (sentCode) {
    return (
      <CodeStep
        title="Check your e-mail"
        recipient={sentCode.details.email}
        submitLabel="Create account"
        sentCode={sentCode}
        onSubmit={(code) => signUp(session, { ...sentCode.details, code })}
      />
    );
  }
  const footer = (
    <>
      <TermsField control={form.control} name="hasAcceptedTerms" />
      <SubmitFooter label="Send code" errorMessage={errorMessage} onPress={submitForm} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Text color="textMuted">
        An account keeps your spots safe if your phone goes overboard. They stay private until you
        share them.
      </Text>
      <FormField
        control={form.control}
        name="displayName"
        {...NAME_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormProvider {...form}>
        <CredentialFields isNewPassword onSubmit={submitForm} />
      </FormProvider>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty} />
      <LegalButtons />
    </Screen>
  );
}
