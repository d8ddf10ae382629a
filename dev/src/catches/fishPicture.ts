import { CARD_LENGTH_MM } from '@fishing-chart/core/measure/estimateLength';
import { getPlankColor, PICTURE_SIZE_PX, repeatShape, wrapSvg } from './picture';

const FISH_STYLES = {
  Snapper: { depth: 185, back: '#C8584F', flank: '#EBA99B', fins: '#D0685C', spots: '#7FE0F5' },
  Kahawai: { depth: 120, back: '#2F6563', flank: '#A9C4BE', fins: '#55706E', spots: '#263F3F' },
  Kingfish: { depth: 115, back: '#27566B', flank: '#C9C77E', fins: '#DDB92F', spots: 'none' },
  Gurnard: { depth: 100, back: '#B5482F', flank: '#E58E68', fins: '#3F9C8B', spots: '#8F3522' },
  Trevally: { depth: 175, back: '#4F8494', flank: '#C5D6D6', fins: '#B9B562', spots: 'none' },
  Tarakihi: { depth: 170, back: '#6C7780', flank: '#C8CFD4', fins: '#8A949B', spots: 'none' },
};

export type DrawnSpecies = keyof typeof FISH_STYLES;

/** From the nose to the fork of the tail, in the drawing's own units. */
const FISH_LENGTH = 925;

/** Centered on the origin, facing left. */
function drawFish(species: DrawnSpecies): string {
  const { depth, back, flank, fins, spots } = FISH_STYLES[species];
  const body = `M-500 10C-440 ${-0.75 * depth} -300 ${-depth} -150 ${-depth}S220 ${-0.5 * depth} 335 -28V28C200 ${0.5 * depth} 40 ${0.9 * depth} -150 ${0.9 * depth}S-440 ${0.55 * depth} -500 10z`;
  const tail = 'M320 -28Q400 -120 500 -150Q450 -60 425 0Q450 60 500 150Q400 120 320 28z';
  const dorsalFin = `M-260 ${-0.9 * depth}${repeatShape(7, () => 'l36 -82l4 80')}q120 -30 230 ${0.55 * depth}L0 0z`;
  const lowerFins = `M-230 ${0.8 * depth}l95 100l10 -100zM70 ${0.65 * depth}l70 85l100 ${-0.35 * depth - 85}z`;
  const drawSpot = (index: number) =>
    `<circle cx="${-260 + ((index * 67) % 430)}" cy="${(-0.1 - ((index * 37) % 50) / 100) * depth}" r="5" fill="${spots}"/>`;
  return `<linearGradient id="skin" x2="0" y2="1">
      <stop stop-color="${back}"/><stop offset="0.5" stop-color="${flank}"/><stop offset="0.9" stop-color="#F7F4EE"/>
    </linearGradient>
    <path d="${body}${tail}" transform="translate(10 18)" opacity="0.25"/>
    <g fill="${fins}"><path d="${tail}"/><path d="${dorsalFin}"/><path d="${lowerFins}"/></g>
    <path d="${body}" fill="url(#skin)"/>
    ${repeatShape(26, drawSpot)}
    <path d="M-315 ${-0.55 * depth}Q-240 0 -325 ${0.65 * depth}M-498 12l62 16M-285 ${-0.4 * depth}Q0 ${-0.6 * depth} 330 0" fill="none" stroke="${back}" stroke-width="5" opacity="0.6"/>
    <path d="M-265 25Q-150 -5 -60 70Q-190 95 -265 55z" fill="${fins}" opacity="0.85"/>
    <circle cx="-395" cy="${-0.2 * depth}" r="19" fill="#14181B" stroke="#EAD9A0" stroke-width="9"/>`;
}

function drawDeck(): string {
  const drawPlank = (index: number) =>
    `<rect x="-1200" y="${index * 170 - 1200}" width="2400" height="158" fill="${getPlankColor(index)}"/>`;
  return `<rect x="-1200" y="-1200" width="2400" height="2400" fill="#3A3028"/>${repeatShape(14, drawPlank)}`;
}

/** A landscape picture of a fish on a deck. */
export function drawFishPicture(species: DrawnSpecies, turnDeg: number): string {
  const { long, short } = PICTURE_SIZE_PX;
  const scene = `<g transform="rotate(${-turnDeg / 2})">${drawDeck()}</g>
    <g transform="rotate(${turnDeg}) scale(1.2)">${drawFish(species)}</g>`;
  return wrapSvg(long, short, `<g transform="translate(${long / 2} ${short / 2})">${scene}</g>`);
}

/** A portrait picture of a snapper, with a card to scale beside its middle. */
export function drawFishWithCard(lengthCm: number): string {
  const { long, short } = PICTURE_SIZE_PX;
  const unitsPerMm = FISH_LENGTH / (lengthCm * 10);
  const card = `<g transform="translate(0 185) scale(${unitsPerMm})">
    <rect x="${-CARD_LENGTH_MM / 2}" width="${CARD_LENGTH_MM}" height="54" rx="3" fill="#1F5FA8"/>
    <rect x="-33" y="18" width="12" height="9" rx="1.5" fill="#E2C372"/></g>`;
  const transform = `translate(${short / 2 + 60} ${long / 2}) rotate(90) scale(1.35)`;
  return wrapSvg(
    short,
    long,
    `<g transform="${transform}">${drawDeck()}${drawFish('Snapper')}${card}</g>`,
  );
}
