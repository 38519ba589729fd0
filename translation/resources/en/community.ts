export const community = {
  welcome: {
    tagline: 'Set up your computer, log your dives and meet other divers.',
    signIn: 'Sign in with a passkey',
    register: 'New here? Create a passkey',
    apple: 'Sign in with Apple',
    withoutAccount: 'Without an account',
    dryDiving: 'Try dry-diving',
    publicPosts: 'Read public posts',
    practiceDives: 'Your practice dives',
  },
  onboarding: {
    title: 'About you',
    intro: 'Other divers see this on your page. You can change it later.',
    name: 'Display name',
    nameMissing: 'Enter the name that other divers will see.',
    level: 'Experience level',
    certCount: 'Number of certifications',
    type: 'Account type',
    finish: 'Start my logbook',
  },
  account: {
    title: 'Account',
    settings: 'Settings',
    edit: 'Edit your details',
    language: 'Language',
    languageButton: 'Language: {{name}}',
    systemLanguage: 'Same as the phone',
    units: 'Units',
    metric: 'Metric (m, °C)',
    imperial: 'Imperial (ft, °F)',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutText:
      'You will need a connection to sign in again. Until then you can’t open your logbook or set up a computer.',
    signOutUnsent_one:
      '{{count}} change has not reached the server. It stays on this phone only, and is sent when you next sign in here.',
    signOutUnsent_other:
      '{{count}} changes have not reached the server. They stay on this phone only, and are sent when you next sign in here.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteText:
      'Your dives, photos, gear, profiles and posts are erased from this phone and hidden from others at once. They are removed from the server within 30 days. This can’t be undone.',
    deleteConfirm: 'Delete my account for good',
    signIn: {
      title: 'Ways to sign in',
      passkeys: 'Passkeys',
      apple: 'Apple ID',
      linked: 'Linked',
      advice:
        'Add a second way to sign in. If you lose your only one, you can’t get back to your logbook.',
      addPasskey: 'Add a passkey',
      addApple: 'Add your Apple ID',
    },
    links: {
      terms: 'Terms of use',
      privacy: 'Privacy policy',
      contact: 'Contact',
      agree: 'By starting your logbook you accept the terms of use.',
      unopened: 'No app on this phone opens {{url}}',
    },
  },
  community: {
    diveUnseen: 'This post’s dive isn’t shared with you, or has been deleted.',
    tabs: {
      label: 'Feed',
      following: 'Following',
      global: 'Global',
      spots: 'Spots',
      news: 'News',
    },
    empty: {
      following:
        'Nothing here yet. Open a diver’s page from the Global feed and follow them.',
      global: 'No posts yet. Stories, photos and tips from divers appear here.',
      spots: 'No posts about spots yet. Choose a spot when you write one.',
      news: 'No news from the maker yet. Look again later.',
    },
    guest: 'Sign in to post, like and comment.',
    seeAll: 'See all',
    refresh: 'Refresh',
    trends: 'Most dived in the last 30 days',
    diveCount_one: '{{count}} dive',
    diveCount_other: '{{count}} dives',
    kind: {
      story: 'Story',
      tip: 'Tip',
      spot: 'Spot update',
      news: 'News',
    },
    post: {
      title: 'Post',
      maker: 'The maker',
      like_one: 'Like, {{count}} like',
      like_other: 'Like, {{count}} likes',
      unlike_one: 'Take back your like, {{count}} like',
      unlike_other: 'Take back your like, {{count}} likes',
      likes_one: '{{count}} like',
      likes_other: '{{count}} likes',
      comments_one: '{{count}} comment',
      comments_other: '{{count}} comments',
      delete: 'Delete post',
      deleteTitle: 'Delete this post?',
      deleteText:
        'Its photos, likes and comments go with it. A linked dive stays in your logbook.',
      hidden:
        'Several people reported this post. Only you can see it until the maker has reviewed it.',
    },
    comment: {
      title: 'Comments',
      label: 'Your comment',
      send: 'Send comment',
      none: 'No comments yet.',
      delete: 'Delete comment',
      deleteTitle: 'Delete this comment?',
      deleteText: 'It is removed for everyone. This can’t be undone.',
    },
    report: {
      action: 'Report',
      reason: 'What is wrong with it?',
      reasons: {
        spam: 'Spam',
        abuse: 'Abuse',
        unsafe: 'Unsafe advice',
        other: 'Something else',
      },
      send: 'Send report',
      sent: 'Thank you. Your report was sent.',
      post: 'Report this post',
      hides:
        'A post that three people report is hidden until it has been reviewed.',
      comment: 'Report this comment',
      person: 'Report this account',
      reviewed:
        'The maker reviews your report. The person is not told who sent it.',
      repeated: 'You have reported this before, so it doesn’t count again.',
    },
    composer: {
      open: 'Write a post',
      title: 'New post',
      kind: 'Kind of post',
      text: 'Your post',
      public: 'Anyone can read your post, also without signing in.',
      linkDive: 'Link a dive',
      unlinkDive: 'Remove the dive',
      noDives: 'Your logbook has no dives yet.',
      followersOnly:
        'This dive is for followers. Everyone else sees the post without it.',
      publish: 'Publish',
      privateTitle: 'Make this dive public?',
      privateText:
        'This dive is private. Once it is public, anyone can see its date, site, depth, duration, temperature and photos. Notes and buddies stay private.',
      privateConfirm: 'Make public and publish',
    },
    more: 'Show more',
  },
  spots: {
    map: 'Spots Map',
    spot: 'Spot',
    none: 'No spots yet. Add the first one.',
    add: 'Add a spot',
    name: 'Name',
    narrow: 'Filter by name',
    noMatch: 'None has that name. Try fewer letters.',
    position: 'Position',
    coordinates: '{{latitude}}, {{longitude}}',
    positionNeeded: 'Tap the map to mark the position.',
    shallowest: 'Shallowest depth',
    deepest: 'Deepest depth',
    depthOrder: 'The deepest depth can’t be less than the shallowest.',
    description: 'Description',
    public: 'Every diver can see the spots that you add.',
    depthRange: 'Depth range',
    range: '{{from}} to {{to}}',
    dives: 'Recent public dives',
    noDives: 'No public dives here yet.',
    tips: 'Tips',
    noTips: 'No tips for this spot yet.',
    updates: 'Updates from shops',
    noUpdates: 'No shop has posted an update yet.',
    write: 'Post about this spot',
    field: {
      spot: {
        choose: 'Choose a spot',
        remove: 'Remove the spot',
        chosen: 'A chosen spot',
        none: 'No spots yet. Add the first one on the Spots Map.',
      },
      shop: {
        choose: 'Tag a shop',
        remove: 'Remove the shop',
        chosen: 'A tagged shop',
        none: 'No shop has a page yet.',
      },
    },
    edit: 'Edit spot',
    stories: 'Stories',
  },
  people: {
    title: 'Profile',
    type: {
      diver: 'Diver',
      photographer: 'Photographer',
      shop: 'Dive shop',
    },
    level: {
      beginner: 'Beginner',
      intermediate: 'Intermediate',
      advanced: 'Advanced',
      technical: 'Technical',
    },
    certifications: 'Certifications',
    dives: 'Dives',
    sharedDives: 'Shared dives',
    bottomTime: 'Bottom time',
    deepest: 'Deepest dive',
    followers: 'Followers',
    following: 'Following',
    follow: 'Follow',
    unfollow: 'Unfollow',
    anyoneFollows:
      'Anyone can follow you, and so see the dives that you share with followers. Only private dives are for you alone.',
    noDives: 'No shared dives yet.',
    posts: 'Posts',
    noPosts: 'No posts yet.',
    gallery: 'Gallery',
    noPhotos: 'Photos of shared dives appear here.',
    species: 'Species: {{species}}',
    rig: 'Camera rig: {{rig}}',
    shop: {
      title: 'Shop details',
      edit: 'Edit shop details',
      missing: 'Add your shop’s details to put it on the Spots Map.',
      name: 'Shop name',
      services: 'Services',
      servicesHint: 'One to a line, such as nitrox fills or boat trips.',
      servicesFault:
        'List up to {{most}} services, each of up to {{max}} characters.',
      website: 'Website',
      websiteFault: 'Enter a web address that starts with http or https.',
      dives: 'Dives with this shop',
      noDives: 'No shared dive is tagged with this shop yet.',
    },
    hiddenPosts: 'Hidden posts',
    block: {
      action: 'Block',
      title: 'Block {{name}}?',
      text: 'You stop following each other, and no longer see each other’s pages, posts, comments or dives. Posts can still be read without signing in. You can unblock in Profile.',
      undo: 'Unblock',
      list: 'Blocked accounts',
      none: 'You have blocked nobody. To block someone, open their page.',
    },
  },
  tips: {
    title: 'Tips',
    intro:
      'Chosen for your level and your last ten dives. They don’t replace training.',
    none: 'You have dismissed every tip for your level. New ones will appear here.',
    helpful: 'Helpful',
    markedHelpful: 'Marked helpful',
    dismiss: 'Dismiss',
    tag: {
      deep: 'Deep',
      cold: 'Cold water',
      photo: 'Photography',
    },
    text: {
      keepBreathing:
        'Breathe slowly and all the time, and never hold your breath. Gas expands as you rise, and most in the shallows.',
      equaliseEarly:
        'Equalise gently before your ears hurt, starting at the surface. If they won’t clear, rise a little and try again. Never force it, and don’t dive with a cold.',
      buddyCheck:
        'Check each other before every dive: buoyancy, weights, releases and gas. Take a few breaths while you watch the gauge. If the needle dips, the valve is not fully open.',
      weightCheck:
        'With a nearly empty cylinder and no gas in your jacket, you should just be able to hold your safety stop. Note that weight, with the suit and the water you used.',
      slowAscent:
        'Ascend no faster than your computer allows, make a safety stop of three to five minutes, and go slowest from there to the surface.',
      withinTraining:
        'Stay within the depth that you were trained for, even when a guide goes deeper. Your gas and your no-stop time both shrink quickly with depth.',
      shivering:
        'If you shiver or your fingers go numb, end the dive. Cold hands are slow with a mask, an inflator or a weight release.',
      buoyancyFirst:
        'Take a camera down only once you can hover without using your hands. No picture is worth touching the reef or losing your buddy.',
      analyseNitrox:
        'Analyse every nitrox cylinder yourself, mark it with the mix and its maximum depth, and set that mix on your computer before you get in.',
      flying:
        'Wait at least 12 hours before flying after one no-stop dive, and at least 18 after several. A full day is better, and decompression dives need longer still.',
      markerBuoy:
        'Practise sending up a marker buoy in calm, shallow water. Keep the line away from your gear, and let go of the reel if it jams.',
      ownComputer:
        'Use your own computer on every dive of a trip, and never share one. In a pair, follow whichever computer is more cautious.',
      gasAtDepth:
        'At 30 m (100 ft) each breath takes four times the gas that it does at the surface. Agree on a turn pressure first, and read your gauge more often as you go down.',
      freeFlow:
        'In cold water, use a regulator that is rated for it. Avoid breathing from it in freezing air, and don’t inflate while you inhale: both invite a free flow.',
      getClose:
        'Water swallows colour and contrast, so get close rather than zoom. Let animals come to you, and never move or corner one for a picture.',
      symptoms:
        'Numbness, weakness, joint pain, dizziness or a rash after a dive may be decompression illness, whatever your computer showed. Breathe oxygen, call the emergency services and stay out of the water.',
      reserveForTwo:
        'Work out the gas that two stressed divers need to reach the surface from the deepest point, stops included. Start up before your gauge falls to it.',
      narcosis:
        'Narcosis dulls the very judgement that would notice it. Decide your limits on the surface, and ascend when you or your buddy turn slow, anxious or oddly cheerful.',
      hardWork:
        'Hard finning at depth builds up carbon dioxide, which worsens narcosis and raises the risk of oxygen toxicity. If you get short of breath, stop, signal, breathe fully and go shallower.',
      drysuitDrills:
        'Rehearse a stuck drysuit inflator and a feet-first ascent in shallow water, wearing the gloves that you really dive in.',
      warmStops:
        'Being warm at depth and cold on the stops is the worst order for decompression. Dress for the end of the dive, and add margin when you are chilled.',
      strobes:
        'To cut backscatter, move your strobes out and behind the port, so that only the edges of their beams meet on the subject. Spare an animal repeated flashes.',
      cameraAlarms:
        'A viewfinder makes minutes vanish. Set depth and time alarms, and look at your gas, your computer and your buddy after every subject.',
      gasSwitch:
        'At every gas switch, read the cylinder’s maximum depth, check your own depth, trace the hose to the regulator and have a teammate confirm. Then switch the gas on the computer.',
      lostGas:
        'Carry written schedules for a lost decompression gas and for a dive that runs deeper or longer, and check that the team’s gas covers each of them.',
      prebreathe:
        'Build a rebreather from its checklist, prebreathe it while you watch the ppO₂, and know your ppO₂ at all times. When in doubt, bail out.',
      gasDensity:
        'Choose helium for gas density as well as narcosis. Aim for 5.2 g/L or less at the deepest point, and treat 6.2 g/L as the limit.',
      hypoxicMix:
        'A hypoxic mix can make you black out near the surface without warning. Mark its minimum depth, and start and end the dive on a gas that is breathable at the surface.',
      coldScrubber:
        'Cold, depth and hard work all shorten a scrubber’s life. Plan by the maker’s rating for those conditions, and never stretch a fill for one more dive.',
      stowCamera:
        'Clip the camera off before gas switches and ascents, where it can’t cover a valve or a bailout regulator. Agree beforehand that it is the first thing to be dropped.',
    },
  },
  benefits: {
    title: 'Owner Benefits',
    none: 'Pair a dive computer while you are online to register it.',
    warranty: 'Warranty',
    covered: 'Until {{date}}',
    extended: 'Extended, until {{date}}',
    ended: 'Ended on {{date}}',
    waiting: 'Registers when you are online',
    unknown: 'Shown when you are online',
    notYours: 'Not registered to you',
    notYoursHint:
      'This computer is or was registered to an account. If it is yours, ask the maker to release its serial number, then pair it again.',
    offers: 'Offers',
    noOffers: 'There are no offers for your computers right now.',
    validUntil: 'Valid until {{date}}',
    support: 'Priority support',
    subject: 'Subject',
    message: 'Message',
    device: 'Device',
    send: 'Send request',
    tickets: 'Your requests',
    noTickets: 'You have not asked for support yet.',
    priority: 'Priority',
    status: {
      open: 'Open',
      answered: 'Answered',
      closed: 'Closed',
    },
    answer: 'The maker’s answer',
    reply: 'Reply',
    yourReply: 'Your reply',
    sendReply: 'Send reply',
  },
  map: {
    label: 'Map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    group: '{{total}} places. Zoom in on them',
    listOnly: 'This version of the app has no map, so the places are listed.',
    choose: 'Tap the map to set the position.',
    chosen: 'Position: {{latitude}}, {{longitude}}',
    useCentre: 'Use the centre of the map',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° W',
  },
  failure: {
    signInFailed:
      'That sign-in was not accepted. Try again, or create a passkey if you are new here.',
    signInUnavailable:
      'This way of signing in is not available here. Check that your phone has a screen lock, or try another way.',
    forbidden: 'Your account is not allowed to do that.',
    postGone: 'This post has been deleted or is hidden.',
    postEmpty: 'Write something, or add a photo or a dive.',
    diveNotOnServer:
      'The dive has not reached the server yet. Check the sync status in Profile and try again.',
    divePrivate: 'This dive is private. Make it public to share it.',
    spotGone: 'This spot no longer exists. Choose another.',
    spotNeeded: 'Choose the spot that this update is about.',
    tooManySpots:
      'You have added 500 spots, which is the most for one account.',
    personGone: 'This account is not available.',
    tooManyFollows: 'You follow 5,000 accounts. Unfollow one to add another.',
    followingSelf: 'You can’t follow yourself.',
    shopsOnly: 'Only a dive shop’s account can do this.',
    tipGone: 'This tip no longer exists.',
    notRegistered: 'This computer is not registered to you.',
    ticketGone: 'This support request no longer exists.',
    ticketClosed: 'This request takes no more replies. Send a new one.',
    commentGone: 'This comment has been deleted.',
    spotExists:
      'A spot of this name is already on the map here. Use that one, or choose another name.',
    tooManyBlocks:
      'You have blocked 5,000 accounts. Unblock one to add another.',
    suspended:
      'The maker has suspended your account from the community. You can’t post or react, and others don’t see what you shared. Your logbook and computers work as before.',
    unconfirmed:
      'No answer came, so this may already have gone through. Send it again: it won’t appear twice.',
    signInNotAdded: 'That way of signing in was not added. Try again.',
    passkeyExists:
      'This password manager already holds a passkey for your account. Save the new one in another, or on a security key.',
    appleIdTaken:
      'This Apple ID belongs to another account, or yours already has one.',
  },
} as const;
