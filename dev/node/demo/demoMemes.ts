import { BOUNCING_GIF, DAY_AND_NIGHT_GIF, SAD_TROMBONE_VIDEO, type Animation } from './animations';

export const DEMO_COLLECTION_NAMES = ['Reactions', 'Work', 'Group chat', 'Adulting'] as const;

export interface DemoMeme {
  /** Unique among the demo memes: the meme's id derives from it. */
  templateId: string;
  /** One for each of the template's boxes. */
  captions: string[];
  collectionName?: (typeof DEMO_COLLECTION_NAMES)[number];
  userTags?: string[];
  animation?: Animation;
  /** Saves the layers too, as the maker does, so that "Edit in Maker" reopens them. */
  isMade?: boolean;
}

/** Newest first, as in the Library. */
export const DEMO_MEMES: DemoMeme[] = [
  {
    templateId: 'quip-sipping-tea',
    captions: ['Told you so', 'I was right and I have screenshots'],
    collectionName: 'Reactions',
    userTags: ['go-to'],
  },
  {
    templateId: 'quip-panic-calm',
    captions: ['I overslept', "It's Saturday", 'The wedding is on Saturday'],
    collectionName: 'Group chat',
  },
  {
    templateId: 'quip-burning-room',
    captions: ['No blockers from me', 'Monday meeting'],
    collectionName: 'Work',
    userTags: ['standup'],
  },
  {
    templateId: 'quip-tiny-victory',
    captions: ['They cancelled the plans', 'I was about to cancel'],
    collectionName: 'Reactions',
    userTags: ['go-to'],
    animation: BOUNCING_GIF,
  },
  {
    templateId: 'quip-trade-offer',
    captions: ['Breakfast at 5 am', 'Your vase stays on the shelf'],
    userTags: ['biscuit'],
  },
  {
    templateId: 'quip-facepalm',
    captions: ['Gave the speech of my career', 'On mute'],
    collectionName: 'Work',
    animation: SAD_TROMBONE_VIDEO,
  },
  {
    templateId: 'quip-yelling-at-cat',
    captions: ['You said you were five minutes away!', 'Me, choosing a shower playlist'],
    collectionName: 'Group chat',
    userTags: ['sam'],
  },
  {
    templateId: 'quip-no-yes',
    captions: ['Folding the laundry', 'Giving it a daily commute from bed to chair'],
    collectionName: 'Adulting',
    isMade: true,
  },
  {
    templateId: 'quip-expanding-brain',
    captions: [
      'Setting an alarm',
      'Setting five alarms',
      'Sleeping through all five',
      'Being on time in another time zone',
    ],
    collectionName: 'Adulting',
  },
  {
    templateId: 'quip-distracted',
    captions: ['Pizza delivery', 'Me', '$90 of fresh groceries'],
    collectionName: 'Adulting',
  },
  {
    templateId: 'quip-caption-bar',
    captions: ['When the boss discovers that the spreadsheet has version history'],
    collectionName: 'Work',
  },
  {
    templateId: 'quip-waiting-skeleton',
    captions: ['Still waiting', 'The washer said 1 minute left'],
    collectionName: 'Reactions',
    animation: DAY_AND_NIGHT_GIF,
  },
  {
    templateId: 'quip-two-buttons',
    captions: ['Save money', 'Buy a treat for saving money', 'Me on payday'],
    collectionName: 'Adulting',
    isMade: true,
  },
  {
    templateId: 'quip-right-right',
    captions: ['I fixed the bug', 'And you know why it works, right?', 'You know why, right?'],
    collectionName: 'Work',
    userTags: ['standup'],
  },
  {
    templateId: 'quip-pointing',
    captions: ['I thought you booked the hotel', 'I thought you booked the flights'],
    collectionName: 'Group chat',
    userTags: ['lisbon trip', 'sam'],
  },
  {
    templateId: 'quip-exit-ramp',
    captions: ['Eight hours of sleep', 'Do owls have knees', 'My brain at 1 am'],
  },
  {
    templateId: 'quip-strong-weak',
    captions: ['Me at 19', 'Me at 32', 'Slept on a staircase, feel amazing', 'The pillow was different'],
    collectionName: 'Adulting',
  },
  {
    templateId: 'quip-draw-25',
    captions: ['Phone the dentist', 'Me, an adult'],
    collectionName: 'Reactions',
  },
  {
    templateId: 'quip-iceberg',
    captions: ['Sounds good!', 'Six drafts, two screenshots and a vote in the group chat'],
    collectionName: 'Group chat',
  },
  {
    templateId: 'quip-line-goes-up',
    captions: ['When you return a $30 shirt and celebrate with a $60 dinner'],
    collectionName: 'Reactions',
  },
  {
    templateId: 'quip-plan',
    captions: ['Hide the snacks from myself', 'Find the perfect spot', 'I know the spot', 'I know the spot'],
  },
  {
    templateId: 'quip-change-my-mind',
    captions: ['A meeting at 3 pm takes the whole day'],
    collectionName: 'Work',
    isMade: true,
  },
  {
    templateId: 'quip-handshake',
    captions: ['Right food, wrong bowl', 'Cats', 'Toddlers'],
    collectionName: 'Group chat',
    userTags: ['biscuit'],
  },
  {
    templateId: 'quip-always-has-been',
    captions: ["Wait, it's all deciding what's for dinner?", 'Always has been', 'Adult life'],
    collectionName: 'Adulting',
  },
];
