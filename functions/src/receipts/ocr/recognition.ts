import type { TextBox } from '@/domain/receipts/text-box';

import { type Bitmap, cropRegion } from './bitmap';
import type { Region } from './geometry';
import { loadModels } from './models';

type RecognizedText = Pick<TextBox, 'text' | 'confidence'>;

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 2400;
/** Time is linear in the input width, and long lines stay legible when condensed. */
const LONG_LINE_ASPECT_RATIO = 6;
const LONG_LINE_WIDTH_SCALE = 0.8;
const BLANK_INDEX = 0;
/** The model underpredicts spaces, especially between capitals, so the threshold is low. */
const MIN_SPACE_PROBABILITY = 0.03;

export async function recognizeRegion(page: Bitmap, region: Region): Promise<RecognizedText> {
  const { runRecognition, alphabet } = await loadModels();
  const aspectRatio = region.width / region.height;
  const widthScale = aspectRatio > LONG_LINE_ASPECT_RATIO ? LONG_LINE_WIDTH_SCALE : 1;
  const width = Math.min(MAX_INPUT_WIDTH, Math.ceil(INPUT_HEIGHT * aspectRatio * widthScale));
  const line = cropRegion(page, region, { width, height: INPUT_HEIGHT });
  return decodeText(await runRecognition(line), alphabet);
}

/** Greedy CTC decoding: takes the most probable entry at each step, dropping repeats and blanks. */
function decodeText(probabilities: Float32Array, alphabet: string[]): RecognizedText {
  let text = '';
  let previousIndex = BLANK_INDEX;
  let spaceProbability = 0;
  let probabilitySum = 0;
  let characterCount = 0;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length);
    const index = findMaxIndex(step);
    if (index === BLANK_INDEX) {
      spaceProbability = Math.max(spaceProbability, step.at(-1) ?? 0);
    } else if (index !== previousIndex) {
      const character = alphabet[index] ?? '';
      const canStartWord = /\p{L}$/u.test(text) && /[A-Z\d&(]/.test(character);
      if (canStartWord && spaceProbability > MIN_SPACE_PROBABILITY) text += ' ';
      text += character;
      spaceProbability = 0;
      probabilitySum += step[index] ?? 0;
      characterCount += 1;
    }
    previousIndex = index;
  }
  return {
    text: text.replace(/ +/g, ' ').trim(),
    confidence: characterCount === 0 ? 0 : probabilitySum / characterCount,
  };
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index += 1) {
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  }
  return maxIndex;
}
