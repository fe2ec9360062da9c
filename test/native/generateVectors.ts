import { range } from 'es-toolkit';

import { buildKnownPack, buildRandomPack, listDamagedIndexes } from './samplePacks';
import { Sampler } from './sampleText';
import { ScriptedKeyboard, type Step } from './scriptedKeyboard';

const SEED = 20_260_101;
const LOOK_UP_VECTOR_COUNT = 1000;
const SESSION_VECTOR_COUNT = 400;
const EVENTS_PER_SESSION = 40;
/** Index texts 1 to 5. Index text 0 is the known pack, and the damaged ones follow. */
const RANDOM_PACK_SIZES = [0, 1, 12, 41, 120];

export interface Vector {
  name: string;
  steps: Step[];
  expectedTranscript: string[];
}

export const ANDROID_IMAGE_FIELD: Step = ['startInput', 'image/png,image/gif', 'hasFullAccess,canShare'];
export const ANDROID_TEXT_FIELD: Step = ['startInput', '', 'hasFullAccess,canShare'];
export const IOS_FIELD: Step = ['startInput', '', 'hasFullAccess'];

export function buildSearchSteps(letters: string): Step[] {
  return [['openSearch'], ...[...letters].map((letter): Step => ['pressKey', letter])];
}

const SEND_SMUG_STEPS: Step[] = [['setPack', '0'], ...buildSearchSteps('smug'), ['sendMeme', 'smug']];

/** `requiredLine` must be in the transcript, so that the three languages cannot agree on a wrong result. */
export const ACCEPTANCE_CHECKS: { name: string; steps: Step[]; requiredLine: string }[] = [
  {
    name: 'acceptance 6: a meme found by its tag is inserted',
    steps: [ANDROID_IMAGE_FIELD, ...SEND_SMUG_STEPS],
    requiredLine: 'insertMedia(smug.png)',
  },
  {
    name: 'acceptance 6: a meme found by its tag is copied with a banner',
    steps: [IOS_FIELD, ...SEND_SMUG_STEPS],
    requiredLine: 'banner Copied — paste to send/ share=',
  },
  {
    name: 'acceptance 7: a search needs neither the network nor the sendable files',
    steps: [
      ['setFailingCalls', 'isMediaDownloaded'],
      IOS_FIELD,
      ['setPack', '0'],
      ...buildSearchSteps('smug'),
    ],
    requiredLine: 'results smug notice=',
  },
];

function pickPackSource(sampler: Sampler): string {
  return String(sampler.pickElement([1, 2, 3, 3, 3, 4, 4, 4, 5, 5]));
}

function pickFieldStep(sampler: Sampler): Step {
  const mimes = sampler.pickSubset(['image/png', 'image/gif', 'image/*', 'video/mp4', '*/*'], 20);
  const flags = [
    ...sampler.pickSubset(['isSensitive', 'isIncognito'], 10),
    ...sampler.pickSubset(['hasFullAccess', 'canShare'], 75),
  ];
  const recentIds = sampler
    .pickSubset(range(35), sampler.pickElement([0, 20, 100]))
    .map((index) => `m${index}`);
  return ['startInput', mimes.join(','), flags.join(','), recentIds.join(',')];
}

function pickFailureStep(sampler: Sampler): Step {
  const calls = ['isMediaDownloaded', 'insertMedia', 'copyMedia', 'shareMedia'];
  return ['setFailingCalls', sampler.pickSubset(calls, 40).join(',')];
}

/** Picks an event that the current screen allows, or that the system can cause at any time. */
function pickEventStep(sampler: Sampler, { screen }: ScriptedKeyboard): Step {
  const keys = screen.keyRows.flat();
  const functionKeys = keys.filter((key) => key.action !== 'character');
  const memeId = sampler.pickElement([...screen.results.slice(0, 6).map((meme) => meme.id), 'm20']);
  const weightedSteps: [weight: number, step: Step][] = [
    [6, ['pressKey', sampler.pickElement(keys).accessibilityLabel]],
    [5, ['pressKey', sampler.pickElement(functionKeys).accessibilityLabel]],
    [6, ['sendMeme', memeId]],
    [3, ['finishDownload', sampler.pickElement(['true', 'true', 'false'])]],
    [2, ['selectChip', sampler.pickElement(['all', ...screen.chips.map((chip) => chip.id)])]],
    [5, [sampler.pickElement(['openSearch', 'clearQuery', 'shareBannerMeme', 'dismissBanner'])]],
    [1, ['previewMeme', memeId]],
    [1, ['setFieldText', sampler.pickElement([' \n', sampler.createQuery(), sampler.createQuery()])]],
    [1, pickFailureStep(sampler)],
    [
      1,
      sampler.pickElement<Step>([['finishInput'], ['setPack', sampler.pickElement(['loading', 'missing'])]]),
    ],
    [screen.chips.length === 0 ? 10 : 1, pickFieldStep(sampler)],
    [screen.chips.length === 0 ? 10 : 1, ['setPack', pickPackSource(sampler)]],
  ];
  return sampler.pickElement(weightedSteps.flatMap(([weight, step]) => range(weight).map(() => step)));
}

function generateSessionSteps(sampler: Sampler, indexTexts: string[]): Step[] {
  const steps: Step[] = [
    pickFailureStep(sampler),
    pickFieldStep(sampler),
    ['setPack', pickPackSource(sampler)],
  ];
  const keyboard = new ScriptedKeyboard(indexTexts).runSteps(...steps);
  while (steps.length < EVENTS_PER_SESSION) {
    const step = pickEventStep(sampler, keyboard);
    keyboard.runSteps(step);
    steps.push(step);
  }
  return steps;
}

/** The expected transcripts come from core. */
export function generateVectors(): { indexTexts: string[]; vectors: Vector[] } {
  const sampler = new Sampler(SEED);
  const packs = [buildKnownPack(), ...RANDOM_PACK_SIZES.map((size) => buildRandomPack(sampler, size))];
  const indexTexts = [
    ...packs.map((pack) => JSON.stringify(pack)),
    ...listDamagedIndexes(sampler, buildKnownPack()),
  ];

  function buildVector(name: string, steps: Step[]): Vector {
    return {
      name,
      steps,
      expectedTranscript: new ScriptedKeyboard(indexTexts).runSteps(...steps).transcript,
    };
  }

  const vectors = [
    ...ACCEPTANCE_CHECKS.map(({ name, steps }) => buildVector(name, steps)),
    ...range(LOOK_UP_VECTOR_COUNT).map((index) =>
      buildVector(`look-up ${index}`, [['lookUpQuery', pickPackSource(sampler), sampler.createQuery()]]),
    ),
    ...range(SESSION_VECTOR_COUNT).map((index) =>
      buildVector(`session ${index}`, generateSessionSteps(sampler, indexTexts)),
    ),
    ...range(packs.length, indexTexts.length)
      .map(String)
      .map((source) =>
        buildVector(`damaged index ${source}`, [
          ANDROID_IMAGE_FIELD,
          ['setPack', source],
          ['lookUpQuery', source, 'smug mondya кот'],
          ['sendMeme', 'smug'],
        ]),
      ),
  ];
  return { indexTexts, vectors };
}
