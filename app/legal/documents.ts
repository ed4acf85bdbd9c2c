export type LegalDocument = {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
};

export const TERMS: LegalDocument = {
  title: 'Terms and community rules',
  summary:
    'Setfolk is a workplace for film and media people. By creating an account you agree to these terms.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'You must be 18 or older. An account is for one person or one company, under a name you have the right to use. Keep your password to yourself: you are responsible for what is done with your account.',
      ],
    },
    {
      heading: 'Community rules',
      paragraphs: [
        'Treat people as you would on a well-run set. No harassment, threats, hate or unwanted sexual messages. No sexually explicit content, nothing that puts a child at risk, and nothing illegal.',
        "Be who you say you are. Don't impersonate anyone, invent credits, buy or trade reviews, or send spam.",
        "Post only what you have the right to share. Respect embargoes and other people's private details, and ask before posting someone's audition.",
      ],
    },
    {
      heading: 'Your work',
      paragraphs: [
        'You own what you post. You allow Setfolk to store it, convert it and show it to the audience you chose, until you delete it.',
      ],
    },
    {
      heading: 'Casting',
      paragraphs: [
        'Applying is free. Never charge for an audition, and never ask for nudity in a self-tape. A casting call must be for a real production and say truthfully whether it is paid. Use applications only to cast that production.',
      ],
    },
    {
      heading: 'Buying, renting and booking',
      paragraphs: [
        'An order is an agreement between the buyer and the seller. Describe items and locations accurately, and list only what you may sell, rent or host. Permits, taxes and cover for loss or damage are up to the two of you.',
        'The buyer pays the price plus a 5% fee from their wallet. Setfolk holds the payment until the order is completed. If something goes wrong, either side can open a dispute from the order, and a moderator decides who receives the payment.',
      ],
    },
    {
      heading: 'Ads and promotions',
      paragraphs: [
        'Setfolk is free and shows ads. Ads and promoted posts are always labelled. The unspent part of a promotion goes back to your wallet.',
      ],
    },
    {
      heading: 'Moderation and leaving',
      paragraphs: [
        'You can report content and block people. Moderators may remove content, take away a verified badge or suspend an account that breaks these rules, and will tell you why.',
        'You can delete your account in Settings. After a suspension or deletion you can still finish paid orders and withdraw your balance.',
      ],
    },
  ],
};

export const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary: "What Setfolk stores about you, who can see it and how to remove it. We don't sell your data.",
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your email address, a one-way hash of your password and the devices you are signed in on. Your profile, and what you post, send, list, apply for, order and review. Your wallet history, and the bank details you give for a withdrawal.',
        'Who you follow, connect with and block, the groups you join, what you like, your poll votes, the stories you view and when you read a message. Notifications are kept for 180 days.',
        'Your projects, with their scenes, characters, budgets and credits, and the private notes you keep on applicants.',
        'The reports you send, and the decisions that moderators make about you, with their notes.',
        'Our server logs requests and uses network addresses to limit abuse.',
      ],
    },
    {
      heading: 'What other members see',
      paragraphs: [
        'Your profile, posts, listings and reviews are visible to signed-in members, except people you block. Posts in a private group are visible to its members. Your email address is not shown.',
        'A project is private until you make it public, and only you see its scenes and budget. A credit shows on your profile once both sides have confirmed it.',
        'People can see that you liked their post, viewed their story or read their message.',
        'An application and its self-tape go only to the owner of the casting call. A delivery address goes to the other side of the order. A location shows its approximate area until a booking is paid and can no longer be cancelled for free.',
      ],
    },
    {
      heading: 'What moderators see',
      paragraphs: [
        'Moderators see reported content, disputed orders, exact location and delivery addresses, bank details for transfers and the evidence you send for verification. That evidence is deleted 30 days after the decision. If a message is reported they see that message, not the rest of the conversation. Messages are not end-to-end encrypted.',
        'When something is reported, we keep a copy until a moderator decides, even if its author edits or deletes it. Moderators see who reported it; the author does not.',
      ],
    },
    {
      heading: 'Camera, photos and location',
      paragraphs: [
        'Setfolk uploads only the photos and videos you choose, and removes their location data before anyone sees them.',
        'If you allow it, your location is used to find results near you while the app is open. Maps are drawn by Google Maps, which receives the area you are looking at.',
      ],
    },
    {
      heading: 'Ads',
      paragraphs: [
        'Ads and promoted posts may be chosen by the role and city on your profile. We count views and taps. The app has no third-party ad or analytics code.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'Recent posts, conversations and your drafts are kept on this phone so that they work offline. Signing out removes them.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Settings you can export your data, turn off email updates and delete your account. Deleting hides your profile and content at once, and erases them when no money is held for you. Orders, payment records, star ratings and the log of moderators’ decisions remain without your name.',
      ],
    },
  ],
};

export const ATTRIBUTIONS: LegalDocument = {
  title: 'Data and licences',
  summary: 'Setfolk is built with open data and the work of others.',
  sections: [
    {
      heading: 'Cities and postcodes',
      paragraphs: [
        'City and region names, time zones and postal localities are from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence (creativecommons.org/licenses/by/4.0). We filtered the data, rounded its coordinates and joined its names into labels.',
      ],
    },
    {
      heading: 'Street addresses',
      paragraphs: [
        'Street addresses in the United States are public-domain data from OpenAddresses (openaddresses.io).',
      ],
    },
    { heading: 'Maps', paragraphs: ['Maps are by Google. Each map shows its own data credits.'] },
    {
      heading: 'Type and icons',
      paragraphs: [
        'Inter is by the Inter Project Authors, under the SIL Open Font License 1.1. Ionicons is by Ionic, under the MIT licence.',
      ],
    },
  ],
};
