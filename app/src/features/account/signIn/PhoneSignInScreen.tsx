import { phoneSignInSchema } from '@fishing-chart/core/api/accounts';
import { formatPhone } from '@fishing-chart/core/format/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useDeviceStores } from '../../../shell/storeContexts';
import { FormField } from '../../../ui/FormField';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { LegalButtons } from '../../legal/legalLinks';
import { TermsField } from '../../legal/TermsField';
import { requestPhoneCode, signIn } from '../accountActions';
import { CodeStep } from './CodeStep';
import { NAME_FIELD_PROPS } from './fields';
import { SubmitFooter } from './SubmitFooter';
import { useSignInRequest } from './useSignInRequest';

const detailsSchema = phoneSignInSchema.omit({ code: true }).required();

export function PhoneSignInScreen() {
  const { session } = useDeviceStores();
  const [details, setDetails] = useState<z.infer<typeof detailsSchema> | null>(null);
  const { runRequest, errorMessage } = useSignInRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { phone: '', displayName: '', hasAcceptedTerms: false },
  });
  const sendCode = handleSubmit((values) =>
    runRequest(async () => {
      await requestPhoneCode(session, values.phone);
      setDetails(values);
    }),
  );

  if (details) {
    return (
      <CodeStep
        title="Check your texts"
        recipient={formatPhone(details.phone)}
        submitLabel="Sign in"
        onSubmit={(code) => signIn(session, { ...details, code })}
        onResend={() => requestPhoneCode(session, details.phone)}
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
        We’ll text you a code. A mobile number has an account of its own, so if you signed up by
        e-mail, go back and use that.
      </Text>
      <FormField
        control={control}
        name="phone"
        label="Mobile number"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => void sendCode()}
      />
      <FormField
        control={control}
        name="displayName"
        {...NAME_FIELD_PROPS}
        label="Your name, if you’re new here"
        enterKeyHint="send"
        onSubmitEditing={() => void sendCode()}
      />
      <LegalButtons />
    </Screen>
  );
}
