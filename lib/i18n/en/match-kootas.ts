export const matchKootas = {
  varna: {
    title: 'Varna',
    theme: 'Outlook on work',
    strength: 'outlook on work',
    meaning:
      'Varna sorts the Moon signs into four working styles: reflecting, leading, building and helping. It has nothing to do with anyone’s caste.',
    scored:
      'The point is given when the groom’s varna is the same as the bride’s or earlier in the traditional order. That holds for %{groom} (%{groomValue}) and %{bride} (%{brideValue}).',
    notScored:
      'The varna of %{bride} (%{brideValue}) comes before that of %{groom} (%{groomValue}) in the traditional order, so the point is not given.',
    full: 'Your ways of working are likely to sit easily side by side.',
    low: 'You may go about work differently. This is the lightest of the eight kootas.',
  },
  vashya: {
    title: 'Vashya',
    theme: 'Mutual influence',
    strength: 'mutual influence',
    meaning:
      'Vashya puts each Moon sign in one of five groups: four-footed (Chatushpada), human (Manava), water (Jalachara), forest (Vanachara) and insect (Keeta). It shows how readily two people take each other’s lead.',
    same: 'Both Moons are in the %{brideValue} group, which earns the full score.',
    different:
      '%{bride} is in the %{brideValue} group and %{groom} in the %{groomValue} group. The traditional table gives this pair %{score} of %{max}.',
    full: 'Give and take is likely to come naturally.',
    partial: 'Each of you may lead in different things. It helps to agree on which.',
    low: 'You may both like to decide for yourselves. Talking choices through early helps.',
  },
  tara: {
    title: 'Tara',
    theme: 'Shared fortune',
    strength: 'shared fortune',
    meaning:
      'Tara counts from each birth star to the other. The count falls on one of nine taras, and six of them are favourable.',
    favourable:
      'From %{from} to %{to} the count is %{nakshatraCount}: %{tara} tara, which earns 1.5.',
    unfavourable:
      'From %{from} to %{to} the count is %{nakshatraCount}: %{tara} tara, which earns no points.',
    full: 'Each of you is read as bringing the other ease.',
    partial:
      'Support may flow more easily one way, so remember to return it. Most couples score this.',
    low: 'Your good spells may come at different times, so take turns to carry the load.',
  },
  yoni: {
    title: 'Yoni',
    theme: 'Closeness',
    strength: 'closeness',
    meaning:
      'Yoni gives each birth star an animal symbol that stands for instinct and the way a person shows affection.',
    same: 'Both birth stars have the same symbol, %{brideValue}, which earns the full score.',
    different:
      'The symbol is %{brideValue} for %{bride} and %{groomValue} for %{groom}. By how these two animals get along, the table gives %{score} of %{max}.',
    full: 'You are likely to show and receive affection in the same way.',
    partial: 'Your instincts differ a little without clashing. Closeness can grow with time.',
    low: 'You may show affection differently. Saying what you need works better than guessing.',
  },
  grahaMaitri: {
    title: 'Graha Maitri',
    theme: 'Friendship of minds',
    strength: 'friendship',
    meaning:
      'Graha Maitri asks whether the planets that rule the two Moon signs are friends. Two friends earn 5, a friend and a neutral 4, two neutrals 3, and a rival 1 or less.',
    full: 'You are likely to follow each other’s thinking and enjoy talking.',
    partial: 'You can see each other’s point of view, even when you start from different places.',
    low: 'You may reason in different ways. Hearing the whole thought before replying helps.',
  },
  gana: {
    title: 'Gana',
    theme: 'Temperament',
    strength: 'temperament',
    meaning:
      'Gana names three temperaments: gentle (Deva), practical (Manushya) and strong-willed (Rakshasa). None is better than another.',
    same: 'Both birth stars are of the %{brideValue} gana, which earns the full score.',
    different:
      '%{bride} is of the %{brideValue} gana and %{groom} of the %{groomValue} gana. The traditional table gives this pair %{score} of %{max}.',
    full: 'Your everyday moods and pace are likely to suit each other.',
    partial: 'One of you is gentler and the other more practical, which often balances well.',
    low: 'One of you may be more direct than the other. A pause in a disagreement goes a long way.',
  },
  bhakoot: {
    title: 'Bhakoot',
    theme: 'Home life',
    strength: 'home life',
    meaning:
      'Bhakoot looks at how far apart the two Moon signs are. It stands for running a home and making plans together.',
    scored:
      'Counted each way, %{brideValue} and %{groomValue} stand %{signPair} from each other. Only 2/12, 5/9 and 6/8 lose the points.',
    notScored:
      'Counted each way, %{brideValue} and %{groomValue} stand %{signPair} from each other. Tradition calls this Bhakoot dosha and gives no points.',
    full: 'Your priorities at home are likely to point the same way.',
    low: 'Your priorities at home may differ, so plan together. Half of all sign pairs score this.',
  },
  nadi: {
    title: 'Nadi',
    theme: 'Inner rhythm',
    strength: 'inner rhythm',
    meaning:
      'Nadi sorts the birth stars into three inner rhythms: Adi, Madhya and Antya. Tradition favours two different ones, because they balance each other.',
    scored:
      '%{bride} has %{brideValue} nadi and %{groom} has %{groomValue} nadi. Different nadis earn the full score.',
    notScored: 'Both have %{brideValue} nadi. Tradition calls this Nadi dosha and gives no points.',
    full: 'When one of you is stirred, the other is likely to be steady.',
    low: 'You may react alike under pressure, so decide who steadies whom. One couple in three shares a nadi.',
  },
};
