import type { yearAhead as english } from '../../en/kundli-sections/year-ahead';

export const yearAhead: typeof english = {
  title: 'अगले बारह महीने',
  dashaLane: 'दशा',
  lane: '%{name}: %{values}',
  monthByMonth: 'महीने-दर-महीने',
  enters: '%{planet} का %{sign} में प्रवेश',
  returns: '%{planet} की %{sign} में वापसी',
  houseFromMoon: 'चंद्र से %{house}: %{themes}',
  turnsRetrograde: '%{planet} वक्री',
  turnsDirect: '%{planet} मार्गी',
  review: '%{matters} पर दोबारा सोचने का समय',
  resume: '%{matters} में फिर गति आती है',
  matters: {
    mercury: 'योजनाओं और काग़ज़ी काम',
    venus: 'रिश्तों और सुख-सुविधाओं',
    mars: 'अधूरे कामों और मतभेदों',
    jupiter: 'पढ़ाई और मान्यताओं',
    saturn: 'ज़िम्मेदारियों और लंबे कामों',
  },
  dashaBegins: '%{period} शुरू',
  major: 'बड़ा बदलाव',
  unknownTime: 'दशा के बदलावों के लिए जन्म समय चाहिए, इसलिए वे नहीं दिखाए गए।',
};
