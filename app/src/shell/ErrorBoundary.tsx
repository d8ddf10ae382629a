import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => unknown;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <EmptyState icon={LifeBuoy} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** An uncaught render error would end the process, and the anchor watch with it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="This screen hit a problem"
        message="Everything you saved is safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
