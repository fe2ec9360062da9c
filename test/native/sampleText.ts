import { range } from 'es-toolkit';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Inflections, stop words, accents, other scripts, compatibility forms, emoji and characters that JSON escapes. */
const WORDS = String.raw`
  cat cats catch catching category dog dogs smug smugly tired tire monday mondays meeting meetings meet
  cry cries cried crying run running runs hate hating hat made mad boss bosses bus cookie cookies feelings
  use used ate stopped fixed played the a an is my when you me not of in it this that
  don't don’t don´t I'm café CAFE naïve piñata Ångström straße İstanbul ıslak Việt đẹp Łódź œuvre
  кот КОТЫ ёжик мой ΟΔΟΣ καφές שלום قطة बिल्ली แมว 猫 猫咪 月曜日 ねこ ガンバレ ﾈｺ 고양이 𠮷野家
  ﬁne ＦＵＬＬ 𝐛𝐨𝐥𝐝 x² ½ № ™ 404 2024 3.14 100% c++ #tag @name snake_case well-known "quoted" back\slash
  😂 🔥 ❤️ ❤ ☕ 👍🏽 👨‍👩‍👧 🇧🇷 1️⃣ fire🔥fire ﷼ constructor __proto__ null
`
  .trim()
  .split(/\s+/);
const SEPARATORS = [' ', ' ', ' ', ' ', '  ', ', ', '\n', '\t', '\u00a0', '!? ', '\u200b'];
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Seeded choices, so that every run generates the same vectors. */
export class Sampler {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are included. */
  pickInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  pickElement<T>(elements: readonly T[]): T {
    return elements[this.pickInteger(0, elements.length - 1)] as T;
  }

  /** Keeps each element with the probability `percent`. */
  pickSubset<T>(elements: readonly T[], percent: number): T[] {
    return elements.filter(() => this.pickInteger(1, 100) <= percent);
  }

  pickWord(): string {
    return this.pickElement(WORDS);
  }

  /** A word of few distinct letters, so that many terms share a prefix or are one edit apart. */
  createDenseWord(): string {
    return `s${range(this.pickInteger(2, 5))
      .map(() => this.pickElement([...'aedst']))
      .join('')}`;
  }

  createQuery(): string {
    const wordCount = this.pickElement([1, 1, 1, 2, 2, 3, 4, 6, 60]);
    return range(wordCount)
      .map(() => this.createQueryWord() + this.pickElement(SEPARATORS))
      .join('');
  }

  private createQueryWord(): string {
    const word = this.pickInteger(1, 5) === 1 ? this.createDenseWord() : this.pickWord();
    const characters = [...word];
    const index = this.pickInteger(0, characters.length - 1);
    const letter = this.pickElement(LETTERS);
    return this.pickElement([
      word,
      word,
      word.toUpperCase(),
      word.normalize('NFD'),
      word + this.pickElement(['s', 'es', 'ed', 'ing', 'ies']),
      characters.slice(0, index + 1).join(''),
      characters.toSpliced(index, 1).join(''),
      characters.toSpliced(index, 0, letter).join(''),
      characters.toSpliced(index, 1, letter).join(''),
      characters.toSpliced(index, 2, ...characters.slice(index, index + 2).reverse()).join(''),
    ]);
  }
}
