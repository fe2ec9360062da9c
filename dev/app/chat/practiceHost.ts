import { signKeyboardUrlEndpoint } from '@quipstash/core/api/keyboard';
import { KeyboardController } from '@quipstash/core/keyboard/keyboardController';
import type { InputContext, KeyboardHost } from '@quipstash/core/keyboard/keyboardHost';
import type { KeyboardScreen } from '@quipstash/core/keyboard/keyboardScreen';
import { parsePack, type PackMeme } from '@quipstash/core/keyboard/pack';
import { createNanoEvents } from 'nanoevents';

import { readKeyboardAccess } from '@/services/keyboard/keyboardAccess';
import { KEYBOARD_CACHE_DIRECTORY, KEYBOARD_DIRECTORY } from '@/services/keyboard/packPaths';
import { listSendablePaths, readIndexText } from '@/services/keyboard/packStatus';
import { requestMedia } from '@/services/media/requestMedia';
import type { Platform } from '@/services/platform/platform';

import { applyPackSwitch } from './chatSwitches';

const RECENTS_PATH = `${KEYBOARD_DIRECTORY}/recents.txt`;

export interface ChatMedia {
  meme: PackMeme;
  path: string;
}

export interface ChatState {
  sentMessages: (string | ChatMedia)[];
  fieldText: string;
  clipboard: ChatMedia | null;
  /** False after the globe key has switched to the system's keyboard. */
  isKeyboardSelected: boolean;
  screen: KeyboardScreen | null;
}

/** Stands in for a phone and a chat app. Like the native keyboards, it reads only the pack. */
export class PracticeHost implements KeyboardHost {
  readonly controller = new KeyboardController(this);
  private readonly events = createNanoEvents<{ change(): void }>();
  private state: ChatState = {
    sentMessages: [],
    fieldText: '',
    clipboard: null,
    isKeyboardSelected: true,
    screen: null,
  };
  private sendablePaths = new Map<string, string>();
  private indexText: string | null | undefined;
  private hasFullAccess = true;

  constructor(private readonly platform: Platform) {}

  readonly getState = () => this.state;
  readonly subscribe = (listener: () => void) => this.events.on('change', listener);

  updateState(change: Partial<ChatState>): void {
    this.state = { ...this.state, ...change };
    this.events.emit('change');
  }

  async showKeyboard(context: InputContext): Promise<void> {
    this.hasFullAccess = context.hasFullAccess;
    const recentsText = await this.platform.files.readText(RECENTS_PATH).catch(() => '');
    this.controller.startInput(context, recentsText.split('\n').filter(Boolean));
    await this.reloadPack();
  }

  async reloadPack(): Promise<void> {
    this.sendablePaths = await listSendablePaths(this.platform.files);
    const indexText = applyPackSwitch(await readIndexText(this.platform.files));
    if (indexText !== this.indexText) this.controller.setPack(parsePack(indexText));
    this.indexText = indexText;
  }

  pasteClipboard(): void {
    if (this.state.clipboard) this.sendMessage(this.state.clipboard);
    this.updateState({ clipboard: null });
  }

  renderScreen(screen: KeyboardScreen): void {
    this.updateState({ screen });
  }

  insertText(text: string): void {
    this.updateState({ fieldText: this.state.fieldText + text });
  }

  deleteBackward(): void {
    this.updateState({ fieldText: [...this.state.fieldText].slice(0, -1).join('') });
  }

  pressEnter(): void {
    if (this.state.fieldText.trim() !== '') this.sendMessage(this.state.fieldText);
    this.updateState({ fieldText: '' });
  }

  readTextBeforeCursor(): string {
    return this.state.fieldText;
  }

  switchKeyboard(): void {
    this.updateState({ isKeyboardSelected: false });
  }

  isMediaDownloaded(meme: PackMeme): boolean {
    return this.sendablePaths.has(meme.sendFile);
  }

  downloadMedia(meme: PackMeme, onFinish: (isDownloaded: boolean) => void): void {
    this.cacheFile(meme.sendFile).then(
      () => onFinish(true),
      () => onFinish(false),
    );
  }

  insertMedia(meme: PackMeme): boolean {
    this.sendMessage(this.getChatMedia(meme));
    return true;
  }

  copyMedia(meme: PackMeme): boolean {
    if (this.hasFullAccess) this.updateState({ clipboard: this.getChatMedia(meme) });
    return this.hasFullAccess;
  }

  shareMedia(meme: PackMeme): boolean {
    this.platform.shareFile(this.getChatMedia(meme).path, meme.mime).catch(this.platform.logError);
    return true;
  }

  saveRecentIds(recentIds: string[]): void {
    this.platform.files.writeFile(RECENTS_PATH, recentIds.join('\n')).catch(this.platform.logError);
  }

  private sendMessage(message: string | ChatMedia): void {
    this.updateState({ sentMessages: [...this.state.sentMessages, message] });
  }

  private getChatMedia(meme: PackMeme): ChatMedia {
    const path = this.sendablePaths.get(meme.sendFile);
    if (!path) throw new Error(`sendFile ${meme.sendFile} is not downloaded`);
    return { meme, path };
  }

  private async cacheFile(fileName: string): Promise<void> {
    const { files, server } = this.platform;
    const access = await readKeyboardAccess(files);
    if (!access) throw new Error('The pack has no access token');
    const { url } = await server.api.call(signKeyboardUrlEndpoint, { token: access.token, fileName });
    const response = await requestMedia(server, url, {});
    await files.writeFile(
      `${KEYBOARD_CACHE_DIRECTORY}/${fileName}`,
      new Uint8Array(await response.arrayBuffer()),
    );
    this.sendablePaths = await listSendablePaths(files);
  }
}
