import type { Phone } from './Phone';

/** Creates a crew without the screens and returns its id. */
export async function createCrew(name: string, owner: Phone, ...members: Phone[]) {
  const { id, code } = await owner.page.evaluate(async (name) => {
    const { crews, cache } = window.phone.root.accountStores.messages;
    const id = await crews.createCrew(name);
    const { crew } = (await cache.listConversations()).find((other) => other.id === id);
    return { id, code: crew.inviteUrl.split('#')[1] };
  }, name);
  for (const { page } of members) {
    await page.evaluate(
      (code) => window.phone.root.accountStores.messages.crews.acceptInvite(code),
      code,
    );
  }
  return id;
}

export async function openThread(phone: Phone, name: string) {
  await phone.openTab('Messages');
  await phone.pressButton(new RegExp(`^${name}`));
}

export async function sendText(phone: Phone, text: string) {
  await phone.fillField('Message', text);
  await phone.pressButton('Send');
}
