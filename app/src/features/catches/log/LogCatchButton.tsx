import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { Button } from '../../../ui/Button';

type LogCatchButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'style'> & {
  spotId?: string;
};

export function LogCatchButton({ spotId, ...buttonProps }: LogCatchButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      label="Log catch"
      icon={Plus}
      onPress={() => navigation.navigate('LogCatch', { spotId })}
      {...buttonProps}
    />
  );
}
