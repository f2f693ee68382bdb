export const en = {
  daily: {
    channel: 'Daily offers',
    title: "Today's offers are ready",
    body: 'New picks in your size, from the brands you follow.',
  },
  release: {
    channel: 'Release reminders',
    title: 'Out today: {{name}}',
    body: 'See which shops have it, and for how much.',
  },
  setting: {
    title: '20:00 offers notification',
    off: "One a day, when you haven't finished your stack",
    needsChoices: 'Starts once you have made your For you choices',
    blocked: {
      permission: 'Notifications are off for Lowtop on this phone.',
      channel: "“Daily offers” is off in this phone's notification settings.",
    },
    keepOff: 'Keep it off',
    nextToday: 'Next: today at {{time}}',
    nextTomorrow: 'Next: tomorrow at {{time}}',
    nextLater: 'Next: {{date}} at {{time}}',
    sendTest: 'Send a test notification',
    testSent: 'Test notification sent',
    failed: "The phone didn't accept that. Try again.",
  },
  offer: {
    title: 'Want a nudge at 20:00?',
    message: "One notification a day, and none when you've already finished.",
    accept: 'Notify me',
    decline: 'No thanks',
  },
} as const;
