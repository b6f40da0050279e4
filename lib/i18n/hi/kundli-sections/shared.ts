import type { shared as english } from '../../en/kundli-sections/shared';

export const shared: typeof english = {
  range: '%{start} – %{end}',
  alternatives: '%{first} या %{second}',
  planetInHouse: '%{house} में %{planet}',
  planetInSign: '%{sign} में %{planet}',
  needsTimeTitle: 'इसके लिए जन्म समय चाहिए',
  addBirthTime: 'जन्म समय जोड़ें',
  twoMoonSigns:
    'उस दिन %{time} पर चंद्रमा %{first} से %{second} राशि में गया। जन्म समय का जो अंदाज़ा हो, उसके हिसाब से राशि चुनें।',
  moonSign: 'चंद्र राशि',
  moonIn: '%{sign} राशि',
  showAll: 'सभी %{count} देखें',
};
