import type { yogas as english } from '../../en/kundli-sections/yogas';

export const yogas: typeof english = {
  checked: '%{count} शास्त्रीय योगों में से',
  found: { one: 'इस कुंडली में %{count} योग बनता है', other: 'इस कुंडली में %{count} योग बनते हैं' },
  noneFound: 'इस कुंडली में कोई योग नहीं बनता',
  yogasTitle: 'योग',
  doshasTitle: 'दोष',
  formedBy: 'यह योग इनसे बनता है: %{planets}।',
  full: 'पूर्ण',
  challenging: 'मेहनत माँगता है',
  unknownTime: 'लग्न से देखे जाने वाले योगों के लिए जन्म समय चाहिए, इसलिए वे नहीं दिखाए गए।',
};
