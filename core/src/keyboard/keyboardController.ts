// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { ALL_CHIP_ID, listChips, listResults } from './chips';
import { deliverMeme, MAX_DELIVERY_BYTES } from './deliverMeme';
import type { InputContext, KeyboardHost } from './keyboardHost';
import { buildScreen } from './keyboardScreen';
import { createKeyboardState, getVisiblePack } from './keyboardState';
import type { Key, KeyboardMode } from './keyLayouts';
import { MESSAGES, type Message } from './messages';
import type { PackMeme, PackState } from './pack';

const MAX_QUERY_CODE_POINTS = 100;
const MAX_RECENT_COUNT = 30;

/** The keyboard's state machine. A host reports events to it, and each event ends with `renderScreen`. */
export class KeyboardController {
  private packState: PackState = { status: 'loading' };
  private state = createKeyboardState();
  private latestDownloadNumber = 0;

  constructor(private readonly host: KeyboardHost) {}

  setPack(packState: PackState): void {
    this.packState = packState;
    this.reconcileState();
    this.renderScreen();
  }

  /** Without a preceding `finishInput` this restarts the same field, which keeps the mode and the query. */
  startInput(context: InputContext, recentIds: string[]): void {
    this.state.context = context;
    this.state.recentIds = recentIds;
    // A chat app may reuse its field for another conversation.
    this.state.downloadingMeme = null;
    this.reconcileState();
    this.renderScreen();
  }

  finishInput(): void {
    this.state = createKeyboardState();
    this.renderScreen();
  }

  openSearch(): void {
    this.handleUserEvent(() => {
      if (getVisiblePack(this.packState, this.state)) this.setMode('search');
    });
  }

  clearQuery(): void {
    this.handleUserEvent(() => this.setQuery(''));
  }

  selectChip(chipId: string): void {
    this.handleUserEvent(() => {
      this.state.chipId = chipId;
      this.updateResults();
    });
  }

  previewMeme(memeId: string): void {
    this.handleUserEvent(() => {
      this.state.previewedMeme = this.findMeme(memeId);
    });
  }

  sendMeme(memeId: string): void {
    this.handleUserEvent(() => this.startSending(this.findMeme(memeId)));
  }

  shareBannerMeme(): void {
    const meme = this.state.banner?.shareableMeme;
    this.handleUserEvent(() => {
      if (meme && !this.host.shareMedia(meme)) this.showBanner(MESSAGES.shareFailed);
    });
  }

  dismissBanner(): void {
    this.state.banner = null;
    this.renderScreen();
  }

  pressKey(key: Key): void {
    this.handleUserEvent(() => this.applyKey(key));
  }

  private applyKey({ action, label }: Key): void {
    const { state, host } = this;
    switch (action) {
      case 'character':
        this.typeText(label);
        break;
      case 'space':
        this.typeText(' ');
        break;
      case 'backspace':
        if (state.mode === 'search') this.setQuery([...state.query].slice(0, -1).join(''));
        else host.deleteBackward();
        break;
      case 'enter':
        host.pressEnter();
        break;
      case 'shift':
        state.keyPage = state.keyPage === 'uppercase' ? 'lowercase' : 'uppercase';
        break;
      case 'showLetters':
        state.keyPage = 'lowercase';
        break;
      case 'showNumbers':
        state.keyPage = 'numbers';
        break;
      case 'showSymbols':
        state.keyPage = 'symbols';
        break;
      case 'showMemes':
        this.setMode('browse');
        break;
      case 'startTyping':
        this.setMode('typing');
        break;
      case 'searchTypedText':
        this.searchTypedText();
        break;
      case 'switchKeyboard':
        state.downloadingMeme = null;
        host.switchKeyboard();
        break;
      case 'closePreview':
        state.previewedMeme = null;
        break;
      case 'sendPreview':
        this.startSending(state.previewedMeme);
        break;
    }
  }

  private handleUserEvent(applyEvent: () => void): void {
    this.state.banner = null;
    applyEvent();
    this.renderScreen();
  }

  private renderScreen(): void {
    this.host.renderScreen(buildScreen(this.packState, this.state));
  }

  private findMeme(memeId: string | undefined): PackMeme | null {
    return getVisiblePack(this.packState, this.state)?.memes.find((meme) => meme.id === memeId) ?? null;
  }

  /** Drops every reference to a chip or meme that is no longer visible. */
  private reconcileState(): void {
    const { state } = this;
    const pack = getVisiblePack(this.packState, state);
    if (!pack) state.query = '';
    if (!pack && state.mode === 'search') this.setMode('browse');
    if (!pack || !listChips(pack).some((chip) => chip.id === state.chipId)) state.chipId = ALL_CHIP_ID;
    if (state.banner?.shareableMeme && !this.findMeme(state.banner.shareableMeme.id)) state.banner = null;
    state.previewedMeme = this.findMeme(state.previewedMeme?.id);
    state.downloadingMeme = this.findMeme(state.downloadingMeme?.id);
    this.updateResults();
  }

  /** Not called after a send, so that the Recent grid does not reorder during consecutive taps. */
  private updateResults(): void {
    const { state } = this;
    const pack = getVisiblePack(this.packState, state);
    state.results = pack ? listResults(pack, state.query, state.chipId, state.recentIds) : [];
  }

  private setMode(mode: KeyboardMode): void {
    this.state.mode = mode;
    this.state.keyPage = 'lowercase';
  }

  private setQuery(query: string): void {
    this.state.query = query;
    this.updateResults();
  }

  private showBanner(message: Message, shareableMeme: PackMeme | null = null): void {
    this.state.banner = { message, shareableMeme };
  }

  private typeText(text: string): void {
    const { state } = this;
    if (state.keyPage === 'uppercase') state.keyPage = 'lowercase';
    if (state.mode !== 'search') return this.host.insertText(text);
    const query = state.query + text;
    if (query !== ' ' && [...query].length <= MAX_QUERY_CODE_POINTS) this.setQuery(query);
  }

  /** Reaches scripts and emoji that the keyboard's own Latin keys cannot type. */
  private searchTypedText(): void {
    const words = this.host.readTextBeforeCursor().split(/[ \n]/);
    const text = words.filter((word) => word !== '').join(' ');
    if (text === '') this.showBanner(MESSAGES.nothingTyped);
    else this.setQuery([...text].slice(-MAX_QUERY_CODE_POINTS).join(''));
  }

  private startSending(meme: PackMeme | null): void {
    const { state } = this;
    state.previewedMeme = null;
    if (!meme || meme.id === state.downloadingMeme?.id) return;
    state.downloadingMeme = null;
    if (meme.sendSizeBytes > MAX_DELIVERY_BYTES) this.showBanner(MESSAGES.tooLarge);
    else if (this.host.isMediaDownloaded(meme)) this.finishSending(meme);
    else if (state.context?.hasFullAccess) this.downloadAndSend(meme);
    else this.showBanner(MESSAGES.downloadBlocked);
  }

  private downloadAndSend(meme: PackMeme): void {
    this.latestDownloadNumber += 1;
    const downloadNumber = this.latestDownloadNumber;
    this.state.downloadingMeme = meme;
    this.host.downloadMedia(meme, (isDownloaded) => {
      // The user has left the field or chosen another meme since the download started.
      if (this.state.downloadingMeme === null || downloadNumber !== this.latestDownloadNumber) return;
      this.state.downloadingMeme = null;
      if (isDownloaded) this.finishSending(meme);
      else this.showBanner(MESSAGES.downloadFailed);
      this.renderScreen();
    });
  }

  private finishSending(meme: PackMeme): void {
    const { context, recentIds } = this.state;
    if (!context) return;
    const { isDelivered, message } = deliverMeme(this.host, context, meme);
    if (message) this.showBanner(message, context.canShare ? meme : null);
    if (!isDelivered || context.isIncognito) return;
    this.state.recentIds = [meme.id, ...recentIds.filter((id) => id !== meme.id)].slice(0, MAX_RECENT_COUNT);
    this.host.saveRecentIds(this.state.recentIds);
  }
}
