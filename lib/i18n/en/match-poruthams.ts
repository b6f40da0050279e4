export const matchPoruthams = {
  dina: {
    title: 'Dina',
    theme: 'Everyday ease',
    meaning: 'Dina stands for how smoothly ordinary days go together.',
    met: 'From the star of %{bride} to that of %{groom} the count is %{nakshatraCount}. Divided by 9 it leaves an even number or nothing, which agrees.',
    notMet:
      'From the star of %{bride} to that of %{groom} the count is %{nakshatraCount}. Divided by 9 it leaves an odd number, which does not agree.',
    metReading: 'Daily routines are likely to fall into step.',
    notMetReading: 'Your routines may differ. One shared habit a day keeps you in step.',
  },
  gana: {
    title: 'Gana',
    theme: 'Temperament',
    meaning:
      'Gana compares three temperaments: gentle (Deva), practical (Manushya) and strong-willed (Rakshasa).',
    met: 'The ganas are %{brideValue} and %{groomValue}. The same gana agrees, and so does Deva with Manushya.',
    notMet: 'The ganas are %{brideValue} and %{groomValue}. Rakshasa agrees only with Rakshasa.',
    metReading: 'Your temperaments are likely to sit well together.',
    notMetReading: 'One of you may push where the other yields. Make room for both styles.',
  },
  mahendra: {
    title: 'Mahendra',
    theme: 'Growing together',
    meaning: 'Mahendra stands for what a couple builds and nurtures over the years.',
    met: 'From the star of %{bride} to that of %{groom} the count is %{nakshatraCount}. It is one of 4, 7, 10, 13, 16, 19, 22 and 25, which agree.',
    notMet:
      'From the star of %{bride} to that of %{groom} the count is %{nakshatraCount}. Only 4, 7, 10, 13, 16, 19, 22 and 25 agree.',
    metReading: 'Shared projects are read as well supported.',
    notMetReading: 'This one is a bonus, and most couples do not have it.',
  },
  streeDeergha: {
    title: 'Stree Deergha',
    theme: 'Room to flourish',
    meaning: 'Stree Deergha stands for the bride’s comfort and freedom in the shared home.',
    met: 'From the star of %{bride} to that of %{groom} the count is %{nakshatraCount}. A count above 13 agrees.',
    notMet:
      'From the star of %{bride} to that of %{groom} the count is %{nakshatraCount}. It needs to be above 13 to agree.',
    metReading: 'There is likely to be space for each of you to grow.',
    notMetReading: 'Make a point of leaving each other time of your own.',
  },
  yoni: {
    title: 'Yoni',
    theme: 'Closeness',
    meaning:
      'Yoni compares the animal symbols of the two birth stars, which stand for instinct and affection.',
    met: '%{brideValue} and %{groomValue} are not one of the seven rival pairs, so they agree.',
    notMet: '%{brideValue} and %{groomValue} are one of the seven rival pairs.',
    metReading: 'Nothing here stands in the way of closeness.',
    notMetReading: 'Your instincts may differ, so ask instead of assuming.',
  },
  rasi: {
    title: 'Rasi',
    theme: 'Family life',
    meaning:
      'Rasi looks at the distance between the two Moon signs and stands for harmony in the family.',
    met: 'From the sign of %{bride} to that of %{groom} the count is %{signCount}. Every count agrees except 2, 6, 8 and 12.',
    notMet:
      'From the sign of %{bride} to that of %{groom} the count is %{signCount}. The counts 2, 6, 8 and 12 do not agree.',
    metReading: 'You are likely to want similar things from family life.',
    notMetReading: 'You may expect different things of family life. Talk about them early.',
  },
  rasyadhipati: {
    title: 'Rasyadhipati',
    theme: 'Understanding',
    meaning: 'Rasyadhipati compares the planets that rule the two Moon signs.',
    met: 'With no rivalry on either side, this agrees.',
    notMet: 'It agrees only when there is no rivalry on either side.',
    metReading: 'Understanding each other is likely to take little effort.',
    notMetReading: 'You may need to explain yourselves a little more fully.',
  },
  vasya: {
    title: 'Vasya',
    theme: 'Attraction',
    meaning: 'Each Moon sign is said to draw one or two others to it.',
    met: '%{brideValue} and %{groomValue} are signs that draw each other, so they agree.',
    notMet: '%{brideValue} and %{groomValue} are not among the signs that draw each other.',
    metReading: 'There is likely to be a natural pull between you.',
    notMetReading: 'Few sign pairs have this, and affection does not depend on it.',
  },
  rajju: {
    title: 'Rajju',
    theme: 'Strength of the bond',
    meaning:
      'Rajju, the cord, places each birth star in one of five groups. South Indian tradition gives it the most weight.',
    met: 'The groups are %{brideValue} and %{groomValue}. Different groups agree.',
    notMet: 'Both stars are in the %{brideValue} group. It agrees only when the groups differ.',
    metReading: 'Your strengths are read as covering for each other.',
    notMetReading: 'You may find the same things hard, so lean on friends and family too.',
  },
  vedha: {
    title: 'Vedha',
    theme: 'Freedom from friction',
    meaning:
      'Vedha checks whether the two birth stars are a pair that tradition says get in each other’s way.',
    met: '%{brideValue} and %{groomValue} are not an obstructing pair of stars, so they agree.',
    notMet: '%{brideValue} and %{groomValue} are one of the obstructing pairs of stars.',
    metReading: 'Neither star holds the other back.',
    notMetReading: 'Small things may cause friction. Clear them up the same day.',
  },
};
