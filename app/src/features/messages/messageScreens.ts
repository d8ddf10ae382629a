import { ContactsScreen } from '../crews/ContactsScreen';
import { CrewScreen } from '../crews/CrewScreen';
import { InviteScreen } from '../crews/InviteScreen';
import { CardScreen } from './cards/CardScreen';
import { ThreadScreen } from './thread/ThreadScreen';

export const messageScreens = {
  Thread: { screen: ThreadScreen, options: { title: 'Messages' } },
  SharedCard: { screen: CardScreen },
  Contacts: { screen: ContactsScreen, options: { title: 'Crews and contacts' } },
  Crew: { screen: CrewScreen },
  Invite: { screen: InviteScreen },
};
