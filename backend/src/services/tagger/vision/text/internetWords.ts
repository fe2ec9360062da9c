/** Words that are common in memes and rare or missing in SUBTLEX, a corpus of film subtitles from before 2008. */
export const INTERNET_WORDS = `
  reddit redditor redditors subreddit subreddits upvote upvotes upvoted downvote downvotes downvoted repost
  reposts reposted reposting meme memes shitpost shitposting youtube youtuber youtubers tiktok instagram
  facebook snapchat whatsapp twitter tweet tweets retweet tumblr discord twitch tinder spotify netflix google
  googled googling wikipedia linkedin onlyfans paypal uber airbnb amazon iphone iphones ipad airpods android
  samsung microsoft chatgpt github javascript linux chrome firefox wifi bluetooth app apps smartphone laptop
  website websites online offline browser screenshot selfie selfies emoji emojis hashtag podcast livestream
  streamer influencer influencers unfollow unsubscribe username login autocorrect clickbait photoshop crypto
  bitcoin nft nfts gamer gamers gaming gameplay multiplayer speedrun respawn npc npcs noob minecraft fortnite
  roblox pokemon nintendo playstation xbox skyrim anime manga waifu cosplay spongebob thanos shrek doge doggo
  covid coronavirus lockdown millennial millennials boomer boomers introvert introverts extrovert extroverts
  bestie bruh sus simp yeet rizz cringe vibing ghosted lol lmao wtf omg idk tbh imo irl pov mfw tfw fomo nsfw
`
  .trim()
  .split(/\s+/);
