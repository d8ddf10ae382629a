import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';

interface SubmitFooterProps {
  label: string;
  errorMessage: string | null;
  onPress: () => Promise<void>;
}

/** A refusal is shown beside the button, where the keyboard cannot hide it. */
export function SubmitFooter({ label, errorMessage, onPress }: SubmitFooterProps) {
  return (
    <>
      {errorMessage !== null && <Banner tone="warning" message={errorMessage} />}
      <Button label={label} onPress={onPress} />
    </>
  );
}
