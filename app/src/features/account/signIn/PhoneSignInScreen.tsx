import { phoneSignInSchema } from '@fishing-chart/core/api/accounts';
import { formatPhone } from '@fishing-chart/core/format/phone';
import { zodResolver } from '@hookform/resolvers/zod';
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
import { NAME_FIELD_PROPS } from './fieldProps';
import { SubmitFooter } from './SubmitFooter';
import { useCodeRequest } from './useCodeRequest';

const detailsSchema = phoneSignInSchema.omit({ code: true }).required();
type Details = z.infer<typeof detailsSchema>;

export function PhoneSignInScreen() {
  const { session } = useDeviceStores();
  const { sendCode, sentCode, errorMessage } = useCodeRequest(({ phone }: Details) =>
    requestPhoneCode(session, phone),
  );
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { phone: '', displayName: '', hasAcceptedTerms: false },
  });
  const submitForm = form.handleSubmit(sendCode);

  if (sentCode) {
    return (
      <CodeStep
        title="Check your texts"
        recipient={formatPhone(sentCode.details.phone)}
        submitLabel="Sign in"
        sentCode={sentCode}
        onSubmit={(code) => signIn(session, { ...sentCode.details, code })}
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
        We’ll text you a code. A mobile number has an account of its own, so if you signed up by
        e-mail, go back and use that.
      </Text>
      <FormField
        control={form.control}
        name="phone"
        label="Mobile number"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <FormField
        control={form.control}
        name="displayName"
        {...NAME_FIELD_PROPS}
        label="Your name, if you’re new here"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <LegalButtons />
    </Screen>
  );
}
