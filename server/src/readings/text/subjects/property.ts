import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const property: SubjectText = {
  topic: text('house and land', 'मकान और ज़मीन'),
  verdicts: {
    supportive: text(
      'A place of your own is well supported in your chart, and having one does a lot for your peace.',
      'आपकी कुंडली में अपने घर को अच्छा सहारा है, और उससे मन को बहुत ठहराव मिलता है।',
    ),
    mixed: text(
      'A home of your own tends to come in stages for you, with a compromise or two before the place that fits.',
      'अपना घर आपके लिए पड़ावों में बनता है; मन की जगह से पहले एक-दो समझौते आते हैं।',
    ),
    demanding: text(
      'Matters of house and land ask patience of you, and go better at your own pace than at the family’s.',
      'मकान और ज़मीन के मामले आपसे धीरज माँगते हैं, और दूसरों के दबाव से बेहतर अपनी रफ़्तार से बनते हैं।',
    ),
  },
  conflict: text(
    '{Support} favours settling, while {friction} adds delays and second thoughts. Expect the search to take longer than the decision.',
    '{support} से बसने को सहारा मिलता है, पर {friction} से देरी और दुविधा आती है। फ़ैसले से ज़्यादा समय तलाश में लगेगा।',
  ),
  influences: {
    sun: text(
      'You want light, height and an address you are proud to give.',
      'आपको रोशनी, ऊँचाई और ऐसा पता चाहिए जिसे बताने में गर्व हो।',
    ),
    moon: text(
      'You know within a minute whether a place feels right, and you like water or greenery near.',
      'कोई जगह अपनी लगेगी या नहीं, यह आपको मिनट भर में पता चल जाता है; पास में पानी या हरियाली भाती है।',
    ),
    mars: text(
      'You like land, and building or altering more than moving into something finished.',
      'बने-बनाए घर से ज़्यादा आपको ज़मीन लेना, बनवाना और बदलवाना भाता है।',
    ),
    mercury: text(
      'You research thoroughly and value connections: transport, schools, a room to work in.',
      'आपकी छानबीन पूरी होती है, और आवाजाही, स्कूल और काम का कमरा सबसे ज़्यादा मायने रखते हैं।',
    ),
    jupiter: text(
      'You think of a home for the whole family, and tend to want one size larger than planned.',
      'आपकी सोच पूरे परिवार के घर की होती है, और मन योजना से एक नाप बड़े पर आता है।',
    ),
    venus: text(
      'Beauty and comfort decide it for you, in vehicles as in houses.',
      'घर हो या गाड़ी, आपका फ़ैसला सुंदरता और आराम से होता है।',
    ),
    saturn: text(
      'You prefer solid and established to new and showy, and stay a long time once settled.',
      'नए और चमकदार से ज़्यादा आपको पुराना और मज़बूत भाता है, और बसने के बाद ठहराव लंबा होता है।',
    ),
    rahu: text(
      'New developments and distant cities tempt you, and a brochure can look better than the site.',
      'नई बस्तियाँ और दूर के शहर लुभाते हैं, और तस्वीर असली जगह से बेहतर दिख सकती है।',
    ),
    ketu: text(
      'Owning matters less to you than quiet, and a small place can content you.',
      'मालिक होने से ज़्यादा आपको शांति चाहिए, और छोटी जगह में भी संतोष मिल जाता है।',
    ),
  },
  lordHouses: {
    1: text(
      'A home comes through your own initiative and bears your stamp.',
      'घर आपकी अपनी पहल से बनता है और उस पर आपकी छाप रहती है।',
    ),
    2: text(
      'The family’s wishes and means are usually part of the decision.',
      'फ़ैसले में अक्सर परिवार की इच्छा और साधन शामिल रहते हैं।',
    ),
    3: text(
      'A few short moves tend to come before the lasting one.',
      'पक्के ठिकाने से पहले आसपास कुछ बदलाव होते हैं।',
    ),
    4: text(
      'This is the classical mark of a settled home, often near your roots.',
      'परंपरा इसे जमे हुए घर का संकेत मानती है, अक्सर अपनी जड़ों के पास।',
    ),
    5: text(
      'Children’s needs or your own design ideas shape the choice.',
      'चुनाव बच्चों की ज़रूरतों या आपकी अपनी कल्पना से तय होता है।',
    ),
    6: text(
      'Upkeep and formalities take more of your time than you expect.',
      'रखरखाव और औपचारिकताओं में उम्मीद से ज़्यादा समय जाता है।',
    ),
    7: text(
      'It tends to be a joint decision, and a partner’s taste counts.',
      'फ़ैसला अक्सर मिलकर होता है, और साथी की पसंद मायने रखती है।',
    ),
    8: text(
      'Plans for a home can change suddenly, and older or shared property may figure.',
      'घर की योजना अचानक बदल सकती है, और पुरानी या साझा संपत्ति की बात आ सकती है।',
    ),
    9: text(
      'Elders help, and the right place may be in another town.',
      'बड़ों का साथ मिलता है, और सही जगह दूसरे शहर में हो सकती है।',
    ),
    10: text(
      'Your work decides where you live, and your home improves with your position.',
      'रहने की जगह काम से तय होती है, और पद के साथ घर भी बेहतर होता है।',
    ),
    11: text(
      'Word of the right place tends to come through friends.',
      'सही जगह की ख़बर अक्सर दोस्तों से मिलती है।',
    ),
    12: text(
      'You may settle far from your birthplace, or keep a home you are often away from.',
      'बसना जन्मस्थान से दूर हो सकता है, या घर ऐसा जिससे अक्सर बाहर रहना पड़े।',
    ),
  },
  aspects: {
    jupiter: text(
      'It tends to bring good neighbours and sensible counsel.',
      'इससे अक्सर अच्छे पड़ोसी और समझदार सलाह मिलती है।',
    ),
    saturn: text(
      'It stretches timelines, so moving day is seldom the first date named.',
      'इससे समय खिंचता है, और गृह प्रवेश कम ही पहली तय तारीख़ पर होता है।',
    ),
    mars: text(
      'It makes you keen to close quickly; a second visit is worth the day.',
      'इससे बात जल्दी पक्की करने का मन होता है; दूसरी बार जाकर देखना बेकार नहीं जाएगा।',
    ),
  },
  karaka: {
    strong: text(
      'You have a practical eye for land and construction, and the drive to see work finished.',
      'ज़मीन और निर्माण की व्यावहारिक परख आपमें है, और काम पूरा करवाने का दम भी।',
    ),
    weak: text(
      'Bargaining and chasing contractors drain you, so take along someone who enjoys it.',
      'मोलभाव और ठेकेदारों के पीछे भागना आपको थकाता है; किसी ऐसे को साथ लें जिसे यह भाता हो।',
    ),
  },
};
