import { passwordSignInSchema } from '@fishing-chart/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { FormProvider, useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { LegalButtons } from '../../legal/legalLinks';
import { PendingLinkBanner } from '../../sharing/PendingLinkBanner';
import { signIn } from '../accountActions';
import { CredentialFields } from './CredentialFields';
import { Seascape } from './Seascape';
import { SubmitFooter } from './SubmitFooter';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { NO_SIGNAL_MESSAGE, useSignInRequest } from './useSignInRequest';

const MIN_TALL_WINDOW_HEIGHT = 760;

function Hero({ canClose }: { canClose: boolean }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Seascape sceneHeight={isTall ? 216 : 152}>
      <View
        style={[styles.titles, { paddingTop: insets.top + (isTall ? spacing.xxl : spacing.lg) }]}
      >
        <Text role="heading" variant={isTall ? 'readout' : 'title'} align="center">
          Offline Fishing Chart
        </Text>
        <Text align="center">Your coast and your spots, with no signal.</Text>
      </View>
      {canClose && (
        <IconButton
          icon={X}
          label="Close"
          color="text"
          style={[styles.closeButton, { top: insets.top, left: insets.left }]}
          onPress={() => navigation.goBack()}
        />
      )}
    </Seascape>
  );
}

export const SignInScreen = observer(function SignInScreen() {
  const { session } = useDeviceStores();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const { runRequest, errorMessage } = useSignInRequest();
  const form = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: { email: session.user?.email ?? '', password: '' },
  });
  const submitForm = form.handleSubmit((values) => runRequest(() => signIn(session, values)));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        {/* The picture gives way to the keyboard, so that both fields and the button stay visible. */}
        {isKeyboardOpen ? (
          <View style={{ height: insets.top }} />
        ) : (
          <Hero canClose={session.user !== null} />
        )}
        <Column style={styles.form}>
          <PendingLinkBanner />
          <FormProvider {...form}>
            <CredentialFields onSubmit={submitForm} />
          </FormProvider>
          <Column gap="xs" style={styles.actions}>
            <Column>
              <SubmitFooter
                label="Sign in"
                errorMessage={errorMessage ?? (session.isConnected ? null : NO_SIGNAL_MESSAGE)}
                onPress={submitForm}
              />
            </Column>
            <Row wrap style={styles.links}>
              <Button
                label="Forgot password?"
                variant="plain"
                style={styles.link}
                onPress={() =>
                  navigation.navigate('ResetPassword', { email: form.getValues('email') })
                }
              />
              <Button
                label="Use mobile number"
                variant="plain"
                style={styles.link}
                onPress={() => navigation.navigate('PhoneSignIn')}
              />
            </Row>
          </Column>
          <Button
            label="Create an account"
            variant="secondary"
            onPress={() => navigation.navigate('CreateAccount')}
          />
          <View>
            <Text variant="caption" color="textMuted" align="center">
              No ads. No tracking. Your spots stay yours.
            </Text>
            <LegalButtons />
          </View>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
});

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  titles: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  closeButton: { position: 'absolute' },
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  actions: { paddingTop: spacing.xs },
  links: { justifyContent: 'space-between' },
  link: { paddingHorizontal: 0 },
}));
