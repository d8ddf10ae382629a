import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema } from '@fishing-chart/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useToaster } from '../../../ui/Toast';
import { SubmitFooter } from './SubmitFooter';
import type { SentCode } from './useCodeRequest';
import { useSignInRequest } from './useSignInRequest';

interface CodeStepProps {
  title: string;
  recipient: string;
  submitLabel: string;
  sentCode: SentCode<unknown>;
  onSubmit: (code: string) => Promise<void>;
}

const codeFormSchema = z.object({ code: codeSchema });

export function CodeStep({ title, recipient, submitLabel, sentCode, onSubmit }: CodeStepProps) {
  const { showToast } = useToaster();
  const { runRequest, errorMessage } = useSignInRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  // Going back returns to the form instead of leaving the screen.
  usePreventRemove(!formState.isSubmitting, sentCode.discard);
  const submitCode = handleSubmit(({ code }) => runRequest(() => onSubmit(code)));

  async function resendCode() {
    await sentCode.resend();
    showToast({ message: 'A new code is on its way.' });
  }

  return (
    <Screen
      footer={<SubmitFooter label={submitLabel} errorMessage={errorMessage} onPress={submitCode} />}
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">
          Enter the {CODE_LENGTH}-digit code sent to <Text variant="bodyStrong">{recipient}</Text>.
          It lasts {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </Column>
      <FormField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitCode()}
      />
      <Button label="Send a new code" variant="plain" onPress={() => runRequest(resendCode)} />
    </Screen>
  );
}
