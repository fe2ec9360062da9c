// Runs a vector through core. kotlin/ and swift/ run the same steps and must print the same transcript.
import { KeyboardController } from '@quipstash/core/keyboard/keyboardController';
import type { InputContext, KeyboardHost } from '@quipstash/core/keyboard/keyboardHost';
import { buildScreen, type KeyboardScreen } from '@quipstash/core/keyboard/keyboardScreen';
import { createKeyboardState } from '@quipstash/core/keyboard/keyboardState';
import type { Key } from '@quipstash/core/keyboard/keyLayouts';
import type { Message } from '@quipstash/core/keyboard/messages';
import {
  parsePack,
  rankPack,
  searchPack,
  type PackMeme,
  type PackState,
} from '@quipstash/core/keyboard/pack';
import { getStem, tokenizeText } from '@quipstash/core/search/tokenize';

/** A command and its arguments. A list argument is comma-separated. */
export type Step = [command: string, ...parameters: string[]];

function splitList(text: string): string[] {
  return text.split(',').filter(Boolean);
}

function parseContext(mimes: string, flags: string): InputContext {
  return {
    acceptedMimes: splitList(mimes),
    isSensitive: flags.includes('isSensitive'),
    isIncognito: flags.includes('isIncognito'),
    hasFullAccess: flags.includes('hasFullAccess'),
    canShare: flags.includes('canShare'),
  };
}

function describeMessage(message: Message | null | undefined): string {
  return message ? `${message.title}/${message.detail}` : '';
}

function describeKey({ action, label, accessibilityLabel, width, isHighlighted }: Key): string {
  return [action.toLowerCase(), label, accessibilityLabel, width, isHighlighted].join(':');
}

function describeScreen(screen: KeyboardScreen): string[] {
  return [
    `screen ${screen.mode} controls=${screen.hasSearchControls} hint=${screen.setupHint ?? ''} query=${screen.query}`,
    `chips ${screen.selectedChipId} of ${screen.chips.map(({ id, label }) => `${id}:${label}`).join(',')}`,
    `results ${screen.results.map((meme) => meme.id).join(',')} notice=${describeMessage(screen.notice)}`,
    `previewed=${screen.previewedMeme?.id ?? ''} downloading=${screen.downloadingMeme?.id ?? ''}`,
    `banner ${describeMessage(screen.banner?.message)} share=${screen.banner?.shareableMeme?.id ?? ''}`,
    ...screen.keyRows.map((keys) => `keys ${keys.map(describeKey).join(' ')}`),
  ];
}

export class ScriptedKeyboard implements KeyboardHost {
  readonly transcript: string[] = [];
  screen = buildScreen({ status: 'loading' }, createKeyboardState());
  private readonly controller = new KeyboardController(this);
  private readonly pendingDownloads: ((isDownloaded: boolean) => void)[] = [];
  private failingCalls: string[] = [];
  private fieldText = '';

  constructor(private readonly indexTexts: string[]) {}

  runSteps(...steps: Step[]): this {
    for (const step of steps) this.runStep(step);
    return this;
  }

  renderScreen(screen: KeyboardScreen): void {
    this.screen = screen;
    this.transcript.push(...describeScreen(screen));
  }

  downloadMedia(meme: PackMeme, onFinish: (isDownloaded: boolean) => void): void {
    this.recordCall('downloadMedia', meme.sendFile);
    this.pendingDownloads.push(onFinish);
  }

  readTextBeforeCursor = () => this.fieldText;
  insertText = (text: string) => void this.recordCall('insertText', text);
  deleteBackward = () => void this.recordCall('deleteBackward');
  pressEnter = () => void this.recordCall('pressEnter');
  switchKeyboard = () => void this.recordCall('switchKeyboard');
  saveRecentIds = (recentIds: string[]) => void this.recordCall('saveRecentIds', recentIds.join(','));
  isMediaDownloaded = (meme: PackMeme) => this.recordCall('isMediaDownloaded', meme.sendFile);
  insertMedia = (meme: PackMeme) => this.recordCall('insertMedia', meme.sendFile);
  copyMedia = (meme: PackMeme) => this.recordCall('copyMedia', meme.sendFile);
  shareMedia = (meme: PackMeme) => this.recordCall('shareMedia', meme.sendFile);

  private recordCall(name: string, argument = ''): boolean {
    this.transcript.push(`${name}(${argument})`);
    return !this.failingCalls.includes(name);
  }

  /** `source` is `loading`, `missing` or an index into `indexTexts`. */
  private loadPack(source: string): PackState {
    return source === 'loading' ? { status: 'loading' } : parsePack(this.indexTexts[Number(source)] ?? null);
  }

  private lookUpQuery(source: string, query: string): void {
    const packState = this.loadPack(source);
    this.transcript.push(
      `words ${tokenizeText(query)
        .map((word) => `${word}:${getStem(word)}`)
        .join(' ')}`,
    );
    if (packState.status !== 'ready') return;
    for (const hit of rankPack(packState.pack, query))
      this.transcript.push(`hit ${hit.documentNumber} ${hit.score} ${hit.isExact}`);
    for (const meme of searchPack(packState.pack, query))
      this.transcript.push(`meme ${meme.id} ${meme.thumbFile} ${meme.badge} ${meme.label}`);
  }

  private pressKey(accessibilityLabel: string): void {
    const key = this.screen.keyRows
      .flat()
      .find((candidate) => candidate.accessibilityLabel === accessibilityLabel);
    if (!key) throw new Error(`The screen has no key with accessibilityLabel ${accessibilityLabel}`);
    this.controller.pressKey(key);
  }

  private runStep([command, first = '', second = '', third = '']: Step): void {
    const { controller } = this;
    const handlers: Record<string, () => unknown> = {
      setPack: () => controller.setPack(this.loadPack(first)),
      startInput: () => controller.startInput(parseContext(first, second), splitList(third)),
      finishInput: () => controller.finishInput(),
      openSearch: () => controller.openSearch(),
      clearQuery: () => controller.clearQuery(),
      selectChip: () => controller.selectChip(first),
      previewMeme: () => controller.previewMeme(first),
      sendMeme: () => controller.sendMeme(first),
      shareBannerMeme: () => controller.shareBannerMeme(),
      dismissBanner: () => controller.dismissBanner(),
      pressKey: () => this.pressKey(first),
      lookUpQuery: () => this.lookUpQuery(first, second),
      finishDownload: () => this.pendingDownloads.shift()?.(first === 'true'),
      setFailingCalls: () => (this.failingCalls = splitList(first)),
      setFieldText: () => (this.fieldText = first),
    };
    const handler = handlers[command];
    if (!handler) throw new Error(`Unknown command ${command}`);
    handler();
  }
}
