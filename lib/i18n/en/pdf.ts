export const pdf = {
  download: 'Download PDF',
  pageNumber: 'Page %{number} of %{total}',
  failedTitle: 'The PDF could not be made',
  failedMessage: 'Check that your phone has some free space, then try again.',
  kundli: {
    title: 'Janma Kundli',
    unknown: 'Not known',
    planet: 'Planet',
    position: 'Position',
    house: 'House',
    nakshatraAndPada: 'Nakshatra and pada',
    state: 'Notes',
    conditions: 'Dignity and avastha',
    chalitHouses: 'Chalit houses (Sripati)',
    houses: 'The twelve houses',
    dates: 'Dates',
    ends: 'Ends',
    dashaSummary:
      'Balance at birth: %{balance}. Running on %{date}: %{running}. Each table is one mahadasha with its antardashas.',
    preparedOn: 'Prepared on %{date}.',
    styleNotes: {
      north: 'The small number in each house is its sign.',
      south: 'The tinted cell is the first house.',
    },
  },
};
