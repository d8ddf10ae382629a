import { signIn } from '@fishing-chart/app/features/account/accountActions';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../../samples/sampleAccounts';
import type { SimulatedPhone } from '../simulatedPhone';
import { Section } from './controls';

export const AccountsSection = observer(function AccountsSection({
  phone,
}: {
  phone: SimulatedPhone;
}) {
  const [errorMessage, setErrorMessage] = useState('');
  const session = phone.root.deviceStores?.session;
  if (!session) return null;

  const signInAs = (email: string) => {
    setErrorMessage('');
    signIn(session, { email, password: SAMPLE_PASSWORD }).catch((error: Error) =>
      setErrorMessage(error.message),
    );
  };

  return (
    <Section title="Sample accounts">
      {Object.values(SAMPLE_ACCOUNTS).map(({ displayName, email }, index) => (
        <button
          key={email}
          className={index === 0 && !session.user ? 'primary' : undefined}
          onClick={() => signInAs(email)}
        >
          Sign in as {displayName}
        </button>
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Section>
  );
});
