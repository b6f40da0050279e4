export const alerts = {
  title: 'Alerts',
  dailyTip: { name: 'Morning tip', description: 'An upay or Vastu tip each day' },
  retrograde: {
    name: 'Mercury retrograde',
    description: 'The day before it begins',
    tomorrow: 'Mercury turns retrograde tomorrow',
    today: 'Mercury turns retrograde today',
    running: 'Mercury is retrograde',
    lastDay: 'Mercury turns direct today',
    body: 'From %{start} to %{end}. Reread messages, confirm bookings and finish what is already open.',
  },
  fullMoon: {
    name: 'Full Moon',
    description: 'The day before, with its exact time',
    tomorrow: 'Full Moon tomorrow',
    today: 'Full Moon today',
    body: 'The exact moment is %{time} on %{start}. Keep a few quiet minutes for the moonlight.',
  },
  time: {
    label: 'Alert time',
    value: '%{time}, %{city} time',
    zone: '%{city} time',
  },
  refused: {
    title: 'Notifications are off for Tararekha',
    message: 'Allow them in your phone’s settings, then turn alerts on here.',
  },
  offline: 'Changing alerts needs a connection. Those already on still arrive.',
  schedulingFailed: 'Your phone could not set the alerts.',
  invitation: {
    title: 'Get a morning reminder',
    description: 'Tips, full Moons and retrogrades',
  },
};
