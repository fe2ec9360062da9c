/** These words add little to a meme's score, and produce no hit unless the query has no other word. */
export const STOP_WORDS: readonly string[] = `
  a about after all also although always am an and any are as at be because been before being between but
  by can cant could did didnt do does doesnt doing dont down each even every for from get gets getting got
  had has have having he her hes him his how i if im in into is isnt it its itself ive just like lot make
  makes making many me meme memes more much my no not of off on one only or other our out over own people
  person really same she shes should so some someone something still such than that thats the their them
  themselves then there these they theyre thing things think thinks this those though through to too trying
  up us very want wants was way we were what when where whether which while who why will with wont would
  you your youre
`
  .trim()
  .split(/\s+/);
