/** Names that start with र to व. `name-table.ts` describes the columns. */
export const RA_TO_VA_ROWS = `
राम|Ram|b|Pleasing; Lord Rama|मन को भाने वाले; भगवान राम
राघव|Raghav|b|Rama, of Raghu's line|रघुवंशी राम
राहुल|Rahul|b|The Buddha's son|बुद्ध के पुत्र
राज|Raj|b|Rule|शासन
राजीव|Rajiv|b|A blue lotus|नीला कमल
रवि|Ravi|b|The Sun|सूर्य
रजत|Rajat|b|Silver|चाँदी
रणवीर|Ranveer|b|Brave in battle|युद्ध में वीर
राकेश|Rakesh|b|The full Moon|पूर्णिमा का चाँद
रमन|Raman|b|Delightful|मनभावन
रक्षित|Rakshit|b|Protected|सुरक्षित
रचित|Rachit|b|Created|रचा हुआ
राधा|Radha|g|Krishna's beloved|कृष्ण की प्रिया
राधिका|Radhika|g|A name of Radha|राधा का एक नाम
रागिनी|Ragini|g|A melody|धुन
रश्मि|Rashmi|g|A ray of light|किरण
रचना|Rachna|g|A creation|कृति
रजनी|Rajni|g|Night|रात
रम्या|Ramya|g|Delightful|मनोहर
रत्ना|Ratna|g|A jewel|मणि
रंजना|Ranjana|g|Pleasing|आनंद देने वाली
रक्षा|Raksha|g|Protection|सुरक्षा
रितेश|Ritesh|b|Lord of truth|सत्य का स्वामी
रिपुदमन|Ripudaman|b|Subduer of foes|शत्रुओं को जीतने वाला
रिया|Riya|g|A singer|गायिका
रीति|Reeti|g|Tradition|परंपरा
रितिका|Ritika|g|A stream|धारा
रिमझिम|Rimjhim|g|Light rain|हल्की फुहार
रिद्धिमा|Riddhima|g|Prosperous|समृद्ध
रुद्र|Rudra|b|A name of Shiva|शिव का एक नाम
रुद्राक्ष|Rudraksh|b|Shiva's sacred bead|शिव का पवित्र मनका
रुद्रांश|Rudransh|b|Part of Shiva|शिव का अंश
रूपेश|Rupesh|b|Lord of beauty|रूप का स्वामी
रुचिर|Ruchir|b|Radiant|मनोहर
रूपक|Rupak|b|A metaphor; a rhythm|एक अलंकार; एक ताल
रूपम|Rupam|u|Beauty|सुंदरता
रुचि|Ruchi|g|Interest; lustre|पसंद; चमक
रूपा|Rupa|g|Beautiful; silver|सुंदर; चाँदी
रुक्मिणी|Rukmini|g|Krishna's queen|कृष्ण की रानी
रूपाली|Rupali|g|Beautiful|सुंदर
रुचिका|Ruchika|g|Shining|चमकीली
रूही|Ruhi|g|Of the soul|आत्मा से जुड़ी
रुद्राणी|Rudrani|g|A name of Parvati|पार्वती का एक नाम
रेवंत|Revant|b|The Sun's son|सूर्य के पुत्र
रेयांश|Reyansh|b|A ray of light|प्रकाश की किरण
रेवानंद|Revanand|b|The joy of the Narmada|नर्मदा का आनंद
रैवत|Raivat|b|Wealthy; one of the Manus|समृद्ध; एक मनु
रेखा|Rekha|g|A line|लकीर
रेणु|Renu|g|Pollen|पराग
रेणुका|Renuka|g|Parashurama's mother|परशुराम की माता
रेवा|Reva|g|The river Narmada|नर्मदा नदी
रेवती|Revati|g|Prosperous; a star|समृद्ध; एक नक्षत्र
रेशमा|Reshma|g|Silken|रेशमी
रैना|Raina|g|Night|रात
रोहन|Rohan|b|Ascending|ऊपर चढ़ने वाला
रोहित|Rohit|b|Red, like the rising Sun|उगते सूरज जैसा लाल
रोशन|Roshan|b|Bright|प्रकाशित
रोचक|Rochak|b|Interesting|दिलचस्प
रोहिताश्व|Rohitashwa|b|Harishchandra's son|हरिश्चंद्र के पुत्र
रौनक|Raunak|u|Radiance|चमक
रोहिणी|Rohini|g|The Moon's favourite star|चंद्रमा का प्रिय नक्षत्र
रोशनी|Roshni|g|Light|प्रकाश
रोली|Roli|g|Sacred red powder|कुमकुम
रोचना|Rochana|g|Bright|चमकीली
रोमा|Roma|g|A name of Lakshmi|लक्ष्मी का एक नाम
लक्ष्य|Lakshya|b|An aim|मंज़िल
लक्ष्मण|Lakshman|b|Rama's brother|राम के भाई
ललित|Lalit|b|Graceful|सुंदर
लव|Lav|b|Rama's son|राम के पुत्र
लक्षित|Lakshit|b|Distinguished|विशिष्ट
लक्ष्मीकांत|Lakshmikant|b|Vishnu, Lakshmi's beloved|लक्ष्मी के प्रिय विष्णु
लखन|Lakhan|b|A name of Lakshmana|लक्ष्मण का एक नाम
लक्ष्मी|Lakshmi|g|The goddess of fortune|धन की देवी
लता|Lata|g|A vine|बेल
लावण्या|Lavanya|g|Grace|सौंदर्य
ललिता|Lalita|g|Playful; the goddess|मनोहर; देवी
लतिका|Latika|g|A little vine|छोटी बेल
लालिमा|Lalima|g|A rosy glow|लाली
लास्या|Lasya|g|Parvati's graceful dance|पार्वती का कोमल नृत्य
लहर|Lahar|g|A wave|तरंग
लीलाधर|Liladhar|b|A name of Krishna|कृष्ण का एक नाम
लिखित|Likhit|b|Written|लिखा हुआ
लिंगराज|Lingaraj|b|A name of Shiva|शिव का एक नाम
लीला|Leela|g|Divine play|ईश्वर का खेल
लीना|Leena|g|Absorbed|तल्लीन
लीलावती|Leelavati|g|Playful; a classic of mathematics|चंचल; गणित का एक ग्रंथ
लिपि|Lipi|g|A script|लिखावट
लिपिका|Lipika|g|A short letter|छोटा लेख
लिखिता|Likhita|g|Written|लिखी हुई
लूणकरण|Lunkaran|b|A king of Bikaner|बीकानेर के एक राजा
लुंबिनी|Lumbini|g|The Buddha's birthplace|बुद्ध का जन्मस्थान
लूना|Luna|g|The Moon|चाँद
लेखराज|Lekhraj|b|Master of writing|लेखन का राजा
लेख|Lekh|b|A writing|लिखी रचना
लेखा|Lekha|g|A line; the crescent Moon|रेखा; चंद्रकला
लेखना|Lekhana|g|Writing|लेखन
लैला|Laila|g|Night|रात
लोकेश|Lokesh|b|Lord of the world|संसार के स्वामी
लोकनाथ|Loknath|b|Protector of the world|संसार के रक्षक
लोकेंद्र|Lokendra|b|King of the world|संसार का राजा
लोहित|Lohit|b|Red; the Brahmaputra|लाल; ब्रह्मपुत्र
लोचन|Lochan|b|The eye|आँख
लौकिक|Laukik|b|Renown|ख्याति
लोपामुद्रा|Lopamudra|g|A Vedic poet|एक वैदिक कवयित्री
लोपा|Lopa|g|The sage Agastya's wife|अगस्त्य ऋषि की पत्नी
लोचना|Lochana|g|Bright-eyed|सुंदर आँखों वाली
लोहिता|Lohita|g|Ruby red|माणिक जैसी लाल
वरुण|Varun|b|The god of the waters|जल के देवता
वंश|Vansh|b|Lineage|कुल
वसंत|Vasant|b|Spring|बहार
वासुदेव|Vasudev|b|A name of Krishna|कृष्ण का एक नाम
वत्सल|Vatsal|b|Affectionate|स्नेही
वरदान|Vardaan|b|A boon|आशीर्वाद
वल्लभ|Vallabh|b|Beloved|प्रिय
वर्धन|Vardhan|b|Growth|बढ़ोतरी
वाणी|Vani|g|Speech; Saraswati|बोली; सरस्वती
वंदना|Vandana|g|Praise|स्तुति
वर्षा|Varsha|g|Rain|बारिश
वसुधा|Vasudha|g|The earth|धरती
वसुंधरा|Vasundhara|g|The bountiful earth|रत्नों वाली धरती
वंशिका|Vanshika|g|A flute|बाँसुरी
वान्या|Vanya|g|Of the forest|वन की
वामिका|Vamika|g|A name of Durga|दुर्गा का एक नाम
वर्तिका|Vartika|g|A lamp's wick|दीये की बाती
विवेक|Vivek|b|Good judgement|समझ
विक्रम|Vikram|b|Valour|पराक्रम
विजय|Vijay|b|Victory|जीत
विशाल|Vishal|b|Vast|बहुत बड़ा
विनय|Vinay|b|Modesty|नम्रता
विकास|Vikas|b|Growth|उन्नति
विहान|Vihaan|b|Dawn|सवेरा
वीर|Veer|b|Brave|बहादुर
विराट|Virat|b|Immense|विशाल
विनायक|Vinayak|b|A name of Ganesha|गणेश का एक नाम
विष्णु|Vishnu|b|The preserver|पालनहार
विश्वास|Vishwas|b|Trust|भरोसा
विद्या|Vidya|g|Knowledge|ज्ञान
वीणा|Veena|g|Saraswati's lute|सरस्वती का वाद्य
विभा|Vibha|g|Radiance|चमक
विनीता|Vinita|g|Modest|विनम्र
विदुषी|Vidushi|g|Learned|विद्वान स्त्री
विशाखा|Vishakha|g|A star; Radha's friend|एक नक्षत्र; राधा की सखी
विधि|Vidhi|g|The right way|सही रीति
वृंदा|Vrinda|g|Holy basil|तुलसी
वृष्टि|Vrishti|g|Rain|बारिश
वेद|Ved|b|Sacred knowledge|पवित्र ज्ञान
वेदांत|Vedant|b|The essence of the Vedas|वेदों का सार
वेदांश|Vedansh|b|Part of the Vedas|वेदों का अंश
वेंकटेश|Venkatesh|b|Vishnu of Tirumala|तिरुमला के विष्णु
वेणुगोपाल|Venugopal|b|Krishna with his flute|बाँसुरी वाले कृष्ण
वैभव|Vaibhav|b|Splendour|ऐश्वर्य
वेणु|Venu|u|A flute|बाँसुरी
वेदिका|Vedika|g|An altar|वेदी
वेदा|Veda|g|Knowledge|ज्ञान
वेदश्री|Vedashree|g|Saraswati, glory of the Vedas|वेदों की शोभा सरस्वती
वैदेही|Vaidehi|g|A name of Sita|सीता का एक नाम
वैष्णवी|Vaishnavi|g|The power of Vishnu|विष्णु की शक्ति
वैशाली|Vaishali|g|An ancient city|एक प्राचीन नगरी
वैजयंती|Vaijayanti|g|Vishnu's garland|विष्णु की माला
व्योम|Vyom|b|The sky|आकाश
व्योमेश|Vyomesh|b|Lord of the sky|आकाश के स्वामी
व्योमकेश|Vyomkesh|b|A name of Shiva|शिव का एक नाम
व्योमा|Vyoma|g|The sky|आकाश
व्योमिका|Vyomika|g|One who lives in the sky|आकाश में रहने वाली
`;
