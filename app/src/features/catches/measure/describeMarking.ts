import { formatCatchLength } from '@fishing-chart/core/format/catch';
import { CARD_LENGTH_MM } from '@fishing-chart/core/measure/estimateLength';
import type { MarkingStore } from './MarkingStore';

/** The next step, the reason for a refusal, or the result. */
export function describeMarking({ estimate, marks, referenceMm }: MarkingStore): {
  title: string;
  detail: string;
} {
  const noun = referenceMm === CARD_LENGTH_MM ? 'card' : 'reference';
  if (!estimate) {
    const steps = [
      `Tap one end of the ${noun}`,
      'Tap its far end, lengthwise',
      'Tap the nose',
      'Tap the V of the tail',
    ];
    return {
      title: steps[marks.length]!,
      detail: `Step ${marks.length + 1} of ${steps.length}. Hold and drag a mark to place it exactly.`,
    };
  }
  switch (estimate.status) {
    case 'reference_too_small':
      return {
        title: `The ${noun} is too small to measure by`,
        detail: 'Drag the marks to its ends, retake it closer, or use something longer.',
      };
    case 'implausible_length':
      return {
        title: 'That doesn’t look right',
        detail: `Drag the marks to the nose and tail, and check the ${noun}’s size.`,
      };
    case 'ok':
      return {
        title: formatCatchLength({ valueCm: estimate.lengthCm, isEstimate: true }),
        detail: [
          `Likely error ±${estimate.errorCm} cm.`,
          estimate.isReferenceOffCenter && `For less, put the ${noun} beside the fish’s middle.`,
          'Use a fish measure for size limits.',
        ]
          .filter(Boolean)
          .join(' '),
      };
  }
}
