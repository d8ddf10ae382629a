import type { InvitePreview } from '@fishing-chart/core/api/invites';
import { formatCount } from '@fishing-chart/core/format/quantities';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useEffect, useState } from 'react';
import { describeApiError, RefusedError } from '../../data/apiErrors';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';

const PRIVACY_TEXT =
  'will see your name and can message you. Your spots stay private unless you send them.';

function describeInvite({ kind, name, memberCount, conversationId }: InvitePreview) {
  if (conversationId) {
    const message = kind === 'crew' ? 'You’re already in this crew.' : 'You’re already contacts.';
    return { title: name, message, actionLabel: 'Open messages' };
  }
  if (kind === 'direct') {
    return { title: `Add ${name}?`, message: `They ${PRIVACY_TEXT}`, actionLabel: 'Add contact' };
  }
  const message = `It has ${formatCount(memberCount, 'member')}, who ${PRIVACY_TEXT}`;
  return { title: `Join ${name}?`, message, actionLabel: 'Join crew' };
}

function InviteFailure({ error, onRetry }: { error: unknown; onRetry: () => Promise<void> }) {
  const navigation = useNavigation();
  const isFinal = error instanceof RefusedError && !error.isTransient;
  return (
    <Screen
      footer={
        isFinal ? (
          <Button label="Close" onPress={() => navigation.goBack()} />
        ) : (
          <Button label="Try again" onPress={onRetry} />
        )
      }
    >
      <EmptyState
        icon={Unlink}
        title="Couldn’t open this invite"
        message={describeApiError(error, 'An invite needs signal. Try again when you have some.')}
      />
    </Screen>
  );
}

function Invite({ code }: { code: string }) {
  const navigation = useNavigation();
  const { crews } = useAccountStores().messages;
  const [result, setResult] = useState<InvitePreview | { error: unknown }>();
  const loadPreview = useCallback(
    () => crews.previewInvite(code).then(setResult, (error: unknown) => setResult({ error })),
    [crews, code],
  );
  useEffect(() => void loadPreview(), [loadPreview]);

  if (!result) return <LoadingState message="Opening the invite…" />;
  if ('error' in result) return <InviteFailure error={result.error} onRetry={loadPreview} />;

  async function acceptInvite() {
    const conversationId = await crews.acceptInvite(code);
    navigation.dispatch(StackActions.replace('Thread', { conversationId }));
  }

  const { title, message, actionLabel } = describeInvite(result);
  const buttons = (
    <>
      <Button label={actionLabel} onPress={acceptInvite} />
      <Button variant="plain" label="Not now" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen footer={buttons}>
      <EmptyState
        icon={result.kind === 'crew' ? Users : UserPlus}
        title={title}
        message={message}
      />
    </Screen>
  );
}

/** Keyed, so that a second link never shows the first one's name. */
export function InviteScreen({ route }: StaticScreenProps<{ code: string }>) {
  return <Invite key={route.params.code} code={route.params.code} />;
}
