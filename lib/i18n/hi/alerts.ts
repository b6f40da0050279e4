import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'सूचनाएँ',
  dailyTip: { name: 'सुबह का सुझाव', description: 'रोज़ एक उपाय या वास्तु सुझाव' },
  retrograde: {
    name: 'बुध वक्री',
    description: 'शुरू होने से एक दिन पहले',
    tomorrow: 'कल से बुध वक्री होंगे',
    today: 'आज से बुध वक्री हैं',
    running: 'बुध वक्री चल रहे हैं',
    lastDay: 'आज बुध मार्गी हो रहे हैं',
    body: '%{start} से %{end} तक। संदेश दोबारा पढ़ें, बुकिंग पक्की कर लें और अधूरे काम निपटाएँ।',
  },
  fullMoon: {
    name: 'पूरा चाँद',
    description: 'एक दिन पहले, सही समय के साथ',
    tomorrow: 'कल चाँद पूरा होगा',
    today: 'आज पूरा चाँद है',
    body: 'ठीक समय: %{start}, %{time}। कुछ पल चाँदनी में शांति से बिताएँ।',
  },
  time: {
    label: 'सूचना का समय',
    value: '%{time}, %{city} के समय से',
    zone: '%{city} के समय से',
  },
  refused: {
    title: 'तारारेखा की सूचनाएँ बंद हैं',
    message: 'फ़ोन की सेटिंग में इनकी अनुमति दें, फिर यहाँ चालू करें।',
  },
  offline: 'सूचनाएँ बदलने के लिए इंटरनेट चाहिए। जो चालू हैं, वे आती रहेंगी।',
  schedulingFailed: 'आपका फ़ोन सूचनाएँ सेट नहीं कर पाया।',
  invitation: {
    title: 'हर सुबह सूचना पाएँ',
    description: 'उपाय, पूरा चाँद और बुध वक्री',
  },
};
