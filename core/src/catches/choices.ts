import { normalizeSearchText } from '../format/searchText';

/** A species or a bait that the user can pick. */
export interface Choice {
  name: string;
  otherNames: string[];
}

function createChoices(lines: string[]): Choice[] {
  return lines.map((line) => {
    const [name = '', ...otherNames] = line.split(', ');
    return { name, otherNames };
  });
}

/** Most often caught first. The name in common use leads, whether English or Māori. */
export const SPECIES = createChoices([
  'Snapper, Tāmure',
  'Kahawai',
  'Kingfish, Haku',
  'Blue cod, Rāwaru',
  'Gurnard, Kumukumu',
  'Tarakihi',
  'Trevally, Araara',
  'John Dory, Kuparu',
  'Hāpuku, Groper, Hāpuka',
  'Crayfish, Kōura, Rock lobster',
  'Albacore tuna',
  'Barracouta, Mangā',
  'Bass, Moeone',
  'Blue mackerel, Tawatawa',
  'Blue maomao',
  'Blue moki',
  'Blue warehou',
  'Bluenose, Mātiri',
  'Butterfish, Mararī, Greenbone',
  'Elephant fish, Reperepe',
  'Flounder, Pātiki',
  'Gemfish, Tīkati',
  'Grey mullet, Kanae',
  'Jack mackerel, Hautere',
  'Kina, Sea urchin',
  'Kōheru',
  'Leatherjacket, Kōkiri',
  'Ling, Hokarari',
  'Mako shark',
  'Parore',
  'Pāua, Abalone',
  'Piper, Takeke, Garfish',
  'Pōrae',
  'Red cod, Hoka',
  'Rig, Pioke, Spotted dogfish',
  'School shark, Tupere, Tope',
  'Sea perch, Pōhuiakaroa, Jock Stewart',
  'Skipjack tuna',
  'Southern bluefin tuna',
  'Squid, Ngū',
  'Striped marlin, Takeketonga',
  'Swordfish, Paea, Broadbill',
  'Trumpeter, Kohikohi',
  'Yellow-eyed mullet, Aua',
  'Yellowfin tuna',
]);

export const METHODS = createChoices([
  'Pilchard',
  'Squid',
  'Soft bait, Softbait',
  'Jig',
  'Live bait, Livebait',
  'Slider, Kabura',
  'Mullet',
  'Bonito',
  'Shellfish',
  'Sabiki',
  'Stickbait',
  'Trolled lure',
  'Fly',
  'Spear',
  'Pot',
  'Net',
  'By hand',
]);

function listSearchNames({ name, otherNames }: Choice): string[] {
  return [name, ...otherNames].map(normalizeSearchText);
}

/** The choice that `text` names exactly, ignoring case and macrons. */
export function findChoice(choices: readonly Choice[], text: string): Choice | undefined {
  const searchText = normalizeSearchText(text);
  return choices.find((choice) => listSearchNames(choice).includes(searchText));
}

export function searchChoices(choices: readonly Choice[], text: string): Choice[] {
  const searchText = normalizeSearchText(text);
  return choices.filter((choice) =>
    listSearchNames(choice).some((name) => name.includes(searchText)),
  );
}

/** `recentNames` may include names that the user typed. */
export function putRecentFirst(choices: readonly Choice[], recentNames: string[]): Choice[] {
  const recent = recentNames.map(
    (name) => choices.find((choice) => choice.name === name) ?? { name, otherNames: [] },
  );
  return [...new Set([...recent, ...choices])];
}
