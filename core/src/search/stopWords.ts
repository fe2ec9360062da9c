/** These words raise a meme's score but cannot produce a hit unless the query has no other word. */
export const STOP_WORDS: readonly string[] = `
  a about after all also am an and any are as at be because been being but by can could did do does for
  from get gets had has have he her him his how i if im in into is it its just me meme memes my of on or
  our out she so some someone something than that the their them then there these they this those to too
  up us very was we were what when where which while who why will with would you your
`
  .trim()
  .split(/\s+/);
