import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button';

export function SetsButton() {
  const navigation = useNavigation();
  return <Button variant="plain" label="Sets" onPress={() => navigation.navigate('Sets')} />;
}
