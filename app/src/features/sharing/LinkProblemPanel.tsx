import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { ChartPanel } from '../chart/extensions/chartExtensions';

const PROBLEM_MESSAGES = {
  altered:
    'It has been changed or cut short since it was made, so it can’t be trusted. Ask the sender to share it again.',
  unknown_key:
    'It has been changed, or wasn’t made by this app, so it can’t be trusted. Ask the sender to share it again.',
  unsupported: 'It was made by a newer version of the app. Update the app, then tap it again.',
  keys_unavailable: 'This one needs signal to be checked. Try again when you have some.',
  failed: 'Check the phone has free space, then try again.',
};

interface LinkProblemPanelProps {
  problem: keyof typeof PROBLEM_MESSAGES;
  onRetry?: () => unknown;
  onClose: () => void;
}

export function LinkProblemPanel({ problem, onRetry, onClose }: LinkProblemPanelProps) {
  return (
    <ChartPanel
      title="Couldn’t open this link"
      onClose={onClose}
      footer={onRetry && <Button label="Try again" onPress={onRetry} />}
    >
      <Text role="alert">{PROBLEM_MESSAGES[problem]}</Text>
    </ChartPanel>
  );
}
