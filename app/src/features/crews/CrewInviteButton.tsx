import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';

export function CrewInviteButton({ name, inviteUrl }: { name: string; inviteUrl: string }) {
  const { sharing } = useDeviceStores().device;
  return (
    <Button
      icon={UserPlus}
      label="Invite by link"
      onPress={() =>
        sharing.shareText(`Join my crew, ${name}, on Offline Fishing Chart:\n${inviteUrl}`)
      }
    />
  );
}
