import { describe, expect, test } from 'vitest';

import { interpretMeme } from './interpretMeme';

const FORMAT = {
  name: 'Burning Room',
  shows: 'dog in a hat among flames',
  usedFor: 'staying calm in a disaster',
  topics: ['dog'],
  moods: ['anxious'],
  situations: ['denial'],
};

function interpretEvidence(picture, facts = {}) {
  return interpretMeme(
    { mediaType: 'image', title: null, captionText: '', rejectedLabels: [], ...facts },
    { text: '', format: null, objects: [], expressions: [], actions: [], ...picture },
  );
}

async function listLabels(picture, facts = {}) {
  return (await interpretEvidence(picture, facts)).tags.map(({ label }) => label);
}

async function listRelatedWords(picture, facts = {}) {
  return (await interpretEvidence(picture, facts)).relatedWords.map(({ word }) => word);
}

describe('tags', () => {
  test.each([
    ['Told you so. I was right all along', ['smug', 'being right']],
    ['MY ALARM GOING OFF\nAFTER TWO HOURS OF SLEEP', ['tired', 'waking up', 'sleep']],
    ['Perfectly balanced, as all things should be', ['marvel', 'smug']],
    ['a creeper blew up my house', ['minecraft', 'gaming']],
  ])('of "%s" include %j', async (text, expectedLabels) => {
    expect(await listLabels({ text })).toEqual(expect.arrayContaining(expectedLabels));
  });

  test.each(['title', 'captionText'])('use the %s', async (field) => {
    expect(await listLabels({}, { [field]: 'My kitten at the vet' })).toContain('cat');
  });

  test('do not take a shorter form of a cue for the cue', async () => {
    expect(await listLabels({ text: 'nice to meet you' })).not.toContain('meeting');
  });

  test('ignore a negated mood cue', async () => {
    expect(await listLabels({ text: 'this invoice is not suspicious' })).not.toContain('suspicious');
  });

  test('include the name, topics, situations and moods of a known format', async () => {
    expect(await listLabels({ format: FORMAT })).toEqual(
      expect.arrayContaining(['burning room', 'dog', 'denial', 'anxious']),
    );
  });

  test('describe a textless picture by its objects and expressions', async () => {
    const picture = {
      objects: [{ label: 'cat', confidence: 0.8 }],
      expressions: [{ label: 'shocked', confidence: 0.7 }],
    };
    expect((await listLabels(picture)).slice(0, 2)).toEqual(['cat', 'shocked']);
  });

  test.each([
    ['', 'reaction'],
    ['xqzt vbnk', 'reaction'],
    ['今天天气很好', 'caption'],
  ])('are plain and unconfident for the text "%s"', async (text, firstLabel) => {
    expect((await interpretEvidence({ text }, { mediaType: 'gif' })).tags).toEqual(
      [firstLabel, 'gif', 'animated'].map((label) => ({ label, category: 'topic', confidence: 0.1 })),
    );
  });

  test('merge a singular and a plural label', async () => {
    const picture = {
      format: { ...FORMAT, topics: ['cartoons'] },
      objects: [{ label: 'cartoon', confidence: 0.7 }],
    };
    expect((await listLabels(picture)).filter((label) => label.startsWith('cartoon'))).toEqual(['cartoons']);
  });

  test('are at most 12, most confident first', async () => {
    const { tags } = await interpretEvidence({
      text: 'Sorry boss, my cat, my dog and my mom are hungry and drunk, I hate pizza, taxes, traffic and exams',
      format: FORMAT,
    });
    expect(tags).toHaveLength(12);
    expect(tags).toEqual(tags.toSorted((first, second) => second.confidence - first.confidence));
  });

  test('omit a rejected label and what only it implied', async () => {
    const labels = await listLabels({ text: 'my kitten is loud' }, { rejectedLabels: ['cat'] });
    expect(labels.filter((label) => ['cat', 'pets', 'animals'].includes(label))).toEqual([]);
  });
});

describe('related words', () => {
  test('include words for the idea that the text does not use', async () => {
    expect(await listRelatedWords({ text: 'opening my wallet and a moth flies out' })).toContain('poor');
  });

  test('include what a known format shows', async () => {
    expect(await listRelatedWords({ text: 'my thesis', format: FORMAT })).toContain('flames');
  });

  test.each([
    ['the elephamt in the room', 'elephant'],
    ['my skate board', 'skateboard'],
  ])('respell "%s" as %s', async (text, expectedWord) => {
    expect(await listRelatedWords({ text })).toContain(expectedWord);
  });

  test('omit a rejected label', async () => {
    expect(await listRelatedWords({ text: 'my kitten' }, { rejectedLabels: ['cat'] })).not.toContain('cat');
  });

  test('contain no slur', async () => {
    expect((await listRelatedWords({ text: 'proud to be gay and lesbian' })).join(' ')).not.toMatch(
      /fag|dyke/,
    );
  });

  test('are empty without evidence', async () => {
    expect(await listRelatedWords({})).toEqual([]);
  });
});
