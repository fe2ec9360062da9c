import { getStem, tokenizeText } from './tokenize';

/** Model-labelled: what people mean by an emoji in a chat. Each row lists emoji, then words. */
const EMOJI_ROWS = `
  😭😢🥲 crying sad | 😞😔☹ sad disappointed | 💔 heartbreak breakup | 🥺 begging lonely
  😂🤣😆 laughing amused | 💀 dead skeleton amused | 😀😃😄😁😊🙂 happy smiling
  😡😠🤬😤 angry | 🙄😒😑 annoyed | 😰😟😥 anxious | 😬😅 awkward | 😳 embarrassed shocked
  🥱 bored tired | 😐 bored | 😕❓ confused | 🤔 thinking confused | 🤨🧐👀 suspicious
  🤢🤮 disgusted | 🤩 excited | 🥳🎉 celebrating party excited | 🙈 guilty | 😈😜 mischievous
  😉 wink | 🥹 nostalgic wholesome | 😎 cool proud smug | 😌 relieved | 🙃 sarcastic
  😨 scared | 😱 scared shocked | 😮😲🤯 shocked | 😏💅 smug | 😩😫 tired | 😴💤 sleep tired
  🥰🤗 wholesome hug | ❤😍😘💕 love | 🤦 facepalm | 🤷 shrug | 👍 thumbs agreeing | 👎🙅 nope
  👏 clapping | 👋 waving hello goodbye | 🙏 thanks please pray | 🤝 handshake | 🫡 salute
  💃🕺 dancing | 💪🏋 gym strong | 🏃 running | 🤡 clown | 🤓 nerd | 🤫 secret | 🤥🧢 lying liar
  🤒😷🤧 sick | 🥵 heat | 🥶❄ cold winter | 🧠 brain | 💩🚽 poop toilet | 🔥 fire | 💥💣 explosion bomb
  🐱🐈😺 cat | 🐶🐕 dog | 🐸 frog | 🐵🐒🦍 monkey | 🐦 bird | 🦆 duck | 🐧 penguin | 🐟 fish | 🦈 shark
  🐍 snake | 🕷 spider | 🐻 bear | 🐴 horse | 🐮 cow | 🐷 pig | 🐔 chicken | 🐐 goat | 🦖 dinosaur
  🍕 pizza | 🍔 burger | 🍟 fries | 🌮 taco | 🍿 popcorn | 🍪 cookie | 🍰 cake | 🍫 chocolate | 😋🍽 food hungry
  ☕ coffee | 🍵 tea | 🍺🍻 beer drunk | 🍷 wine | 🎂 birthday | 🎄🎅 christmas | 🎃 halloween | 🎁 gift
  💰💵💸🤑 money | 📈📉 stocks investing | 💼 work | 🏫🎒 school | 📚 books studying | 🎓 college
  💻🖥 computer programming | 📱 phone | 🔋🪫 battery | 🎮🕹 gaming | 🎬 movie | 📺 tv | 🎵🎶🎧 music
  ⚽ soccer | 🏀 basketball | 🏈 football | 🏆 winning | 🚗 car | ✈ plane travel | 🚀 space rocket
  ⏰ alarm | 🌧 rain | ☀ sun summer | 🌙 night moon | 🌍 earth | 🏠 home house | 👶 baby | 💍 wedding marriage
  👮🚓 police | 🔫 gun | 👑 king queen | 👻 ghost | 👽 alien | 🤖 robot ai | 💊 pills medicine
`;

const EMOJI = /\p{So}/u;

function buildEquivalents(): Map<string, string[]> {
  const equivalents = new Map<string, string[]>();
  const addEquivalents = (keys: string[], values: string[]) =>
    keys.forEach((key) => equivalents.set(key, [...(equivalents.get(key) ?? []), ...values]));
  for (const row of EMOJI_ROWS.split(/[|\n]/)) {
    const tokens = tokenizeText(row);
    const emoji = tokens.filter((token) => EMOJI.test(token));
    const stems = tokens.filter((token) => !EMOJI.test(token)).map(getStem);
    addEquivalents(emoji, stems);
    addEquivalents(stems, emoji);
  }
  return equivalents;
}

/** Maps a word's stem to the emoji that stand for it, and an emoji to the stems of its words. */
export const EMOJI_EQUIVALENTS: ReadonlyMap<string, readonly string[]> = buildEquivalents();
