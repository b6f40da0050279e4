export const shared = {
  range: '%{start} – %{end}',
  alternatives: '%{first} or %{second}',
  planetInHouse: '%{planet} in the %{house}',
  planetInSign: '%{planet} in %{sign}',
  needsTimeTitle: 'This needs a birth time',
  addBirthTime: 'Add birth time',
  twoMoonSigns:
    'The Moon moved from %{first} to %{second} at %{time} that day. Choose the sign that fits what you know of the birth time.',
  moonSign: 'Moon sign',
  moonIn: 'Moon in %{sign}',
  showAll: 'Show all %{count}',
};
