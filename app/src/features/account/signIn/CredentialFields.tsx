import { MIN_PASSWORD_LENGTH } from '@fishing-chart/core/api/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormField } from '../../../ui/FormField';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { NEXT_KEY_PROPS } from './fieldProps';

interface CredentialFieldsProps {
  isNewPassword?: boolean;
  passwordLabel?: string;
  onSubmit: () => Promise<void>;
}

const CURRENT_PASSWORD_PROPS = { autoComplete: 'current-password', enterKeyHint: 'go' } as const;

const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  enterKeyHint: 'send',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} as const;

/** The `email` and `password` fields of the form in the nearest `FormProvider`. */
export function CredentialFields({
  isNewPassword = false,
  passwordLabel = 'Password',
  onSubmit,
}: CredentialFieldsProps) {
  const { control, setFocus } = useFormContext<{ email: string; password: string }>();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={passwordLabel}
        {...(isNewPassword ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS)}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        onSubmitEditing={() => void onSubmit()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
            color="textMuted"
            style={styles.visibilityButton}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ visibilityButton: { marginRight: -spacing.md } });
