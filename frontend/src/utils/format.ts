/** `formatCount(2, 'meme')` gives "2 memes". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Drops the scheme, "www.", the query and a trailing slash. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/?([?#].*)?$/, '');
}
