import type { sadeSati as english } from '../../en/kundli-sections/sade-sati';

export const sadeSati: typeof english = {
  today: 'आज, %{sign} राशि के लिए',
  inSadeSati: 'साढ़ेसाती: %{phase}',
  inDhaiya: 'ढैया चल रही है, साढ़ेसाती नहीं',
  paused: '%{cycle} में विराम',
  free: 'साढ़ेसाती नहीं चल रही',
  ends: '%{cycle} %{date} को पूरी होगी',
  resumes: 'शनि %{date} को लौटेंगे',
  next: 'अगली साढ़ेसाती %{date} से शुरू होगी',
  noneAhead: 'इस समय-रेखा में आगे कोई साढ़ेसाती नहीं है',
  timeline: 'साढ़ेसाती और ढैया की समय-रेखा, %{range}',
  allTitle: 'सौ वर्षों में',
  ages: 'उम्र %{range}',
  saturnIn: '%{sign} में शनि',
  retrogradeEntry: 'वक्री होकर वापसी',
  note: 'शनि कभी-कभी वक्री होकर पिछली राशि में लौट आते हैं, इसलिए कोई चरण कुछ महीनों के लिए दोबारा आ सकता है। तारीख़ें जन्म स्थान के समय के अनुसार हैं।',
};
