import { clamp, meanBy } from 'es-toolkit';

import type { Frame } from '../frames';
import type { LineBox } from './lineBoxes';
import { loadOcrModels, runOcrModel } from './ocrModels';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 2400;
/** A line steeper than this may run upwards or downwards. */
const STEEP_ANGLE = Math.PI / 3;
const BLANK_CLASS = 0;

export interface RecognizedCharacter {
  character: string;
  probability: number;
  /** The highest probability of a space between the previous character and this one. */
  spaceProbability: number;
}

export interface RecognizedLine {
  characters: RecognizedCharacter[];
  confidence: number;
}

/** Resamples `box` to an upright image of the recognizer's height, with bilinear interpolation. */
function cropLine(frame: Frame, box: LineBox): Frame {
  const width = clamp(Math.round((box.width * INPUT_HEIGHT) / box.height), INPUT_HEIGHT, MAX_INPUT_WIDTH);
  const pixels = Buffer.alloc(width * INPUT_HEIGHT * 3);
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const interpolateRow = (offset: number, fraction: number) =>
    (frame.pixels[offset] ?? 0) * (1 - fraction) + (frame.pixels[offset + 3] ?? 0) * fraction;
  for (let row = 0; row < INPUT_HEIGHT; row++) {
    const across = ((row + 0.5) / INPUT_HEIGHT - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.width;
      const x = clamp(box.centerX + along * cos - across * sin - 0.5, 0, frame.width - 1);
      const y = clamp(box.centerY + along * sin + across * cos - 0.5, 0, frame.height - 1);
      const left = Math.floor(x);
      const top = Math.floor(y);
      for (let channel = 0; channel < 3; channel++) {
        const offset = (top * frame.width + left) * 3 + channel;
        const upper = interpolateRow(offset, x - left);
        const lower = interpolateRow(offset + frame.width * 3, x - left);
        pixels[(row * width + column) * 3 + channel] = upper + (lower - upper) * (y - top);
      }
    }
  }
  return { pixels, width, height: INPUT_HEIGHT };
}

function findBestClass(probabilities: Float32Array): number {
  let bestClass = 0;
  for (let index = 1; index < probabilities.length; index++) {
    if ((probabilities[index] ?? 0) > (probabilities[bestClass] ?? 0)) bestClass = index;
  }
  return bestClass;
}

/** Greedy CTC decoding. Spaces are kept as probabilities, for `insertSpaces` to decide. */
function decodeCharacters(output: Float32Array, alphabet: string[]): RecognizedCharacter[] {
  const spaceClass = alphabet.length - 1;
  const characters: RecognizedCharacter[] = [];
  let previousClass = BLANK_CLASS;
  let spaceProbability = 0;
  for (let offset = 0; offset < output.length; offset += alphabet.length) {
    const probabilities = output.subarray(offset, offset + alphabet.length);
    const bestClass = findBestClass(probabilities);
    spaceProbability = Math.max(spaceProbability, probabilities[spaceClass] ?? 0);
    if (![BLANK_CLASS, spaceClass, previousClass].includes(bestClass)) {
      characters.push({
        // NFKC turns the full-width punctuation of the Chinese alphabet into ASCII.
        character: (alphabet[bestClass] ?? '').normalize('NFKC'),
        probability: probabilities[bestClass] ?? 0,
        spaceProbability,
      });
      spaceProbability = 0;
    }
    previousClass = bestClass;
  }
  return characters;
}

async function recognizeBox(frame: Frame, box: LineBox): Promise<RecognizedLine> {
  const { recognizer, alphabet } = await loadOcrModels();
  const characters = decodeCharacters(await runOcrModel(recognizer, cropLine(frame, box)), alphabet);
  const confidence = characters.length > 0 ? meanBy(characters, ({ probability }) => probability) : 0;
  return { characters, confidence };
}

export async function recognizeLine(frame: Frame, box: LineBox): Promise<RecognizedLine> {
  const line = await recognizeBox(frame, box);
  if (Math.abs(box.angle) < STEEP_ANGLE) return line;
  const reversedLine = await recognizeBox(frame, { ...box, angle: box.angle + Math.PI });
  return reversedLine.confidence > line.confidence ? reversedLine : line;
}
