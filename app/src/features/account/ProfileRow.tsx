import { profileSchema } from '@fishing-chart/core/api/accounts';
import { formatPhone } from '@fishing-chart/core/format/phone';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';
import { EditValueSheet } from '../../ui/EditValueSheet';
import { ListRow } from '../../ui/ListRow';
import { updateProfile } from './accountActions';
import { NAME_FIELD_PROPS } from './signIn/fieldProps';

export const ProfileRow = observer(function ProfileRow() {
  const { session } = useDeviceStores();
  const [isEditing, setIsEditing] = useState(false);
  const { user } = session;
  if (!user) return null;

  return (
    <>
      <ListRow
        icon={CircleUserRound}
        title={user.displayName}
        subtitle={user.phone ? formatPhone(user.phone) : (user.email ?? '')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <EditValueSheet
          title="Change your name"
          fieldProps={NAME_FIELD_PROPS}
          initialText={user.displayName}
          schema={profileSchema.shape.displayName}
          onSave={(displayName) => updateProfile(session, user.id, { displayName })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
});
