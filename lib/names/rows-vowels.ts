/** Names that start with a vowel. `name-table.ts` describes the columns. */
export const VOWEL_ROWS = `
आरव|Aarav|b|Peaceful; a sound|शांत; ध्वनि
आदित्य|Aditya|b|The Sun|सूर्य
आकाश|Akash|b|The sky|आसमान
आनंद|Anand|b|Joy|खुशी
आलोक|Alok|b|Light|प्रकाश
आयुष|Ayush|b|Life|जीवन
आशीष|Ashish|b|A blessing|आशीर्वाद
आदर्श|Adarsh|b|An ideal|मिसाल
आर्यन|Aryan|b|Noble|श्रेष्ठ
अभय|Abhay|b|Fearless|निडर
अभिनव|Abhinav|b|New, fresh|नया
अभिषेक|Abhishek|b|An anointing|पवित्र स्नान
अद्वैत|Advait|b|One without a second|जिसके जैसा दूसरा नहीं
अजय|Ajay|b|Unconquered|जिसे जीता न जा सके
अक्षय|Akshay|b|Imperishable|कभी न घटने वाला
अमन|Aman|b|Peace|शांति
अमित|Amit|b|Boundless|असीम
अनिरुद्ध|Aniruddha|b|Unstoppable|जिसे रोका न जा सके
अंकुर|Ankur|b|A sprout|कोंपल
अनुराग|Anurag|b|Love|प्रेम
अर्जुन|Arjun|b|Bright; the Pandava archer|उज्ज्वल; धनुर्धर पांडव
अर्णव|Arnav|b|The ocean|सागर
अरुण|Arun|b|The glow of dawn|भोर की लाली
अथर्व|Atharva|b|The fourth Veda|चौथा वेद
अतुल|Atul|b|Incomparable|बेजोड़
आराध्या|Aaradhya|g|Worthy of worship|पूजनीय
आद्या|Aadya|g|The first; Durga|प्रथम; दुर्गा
आरती|Aarti|g|The offering of lamps|दीपों से पूजा
आरोही|Aarohi|g|A rising melody|चढ़ते सुर
आस्था|Aastha|g|Faith|विश्वास
आशा|Asha|g|Hope|उम्मीद
आभा|Abha|g|Glow|चमक
आकांक्षा|Akanksha|g|Aspiration|चाह
अदिति|Aditi|g|Boundless; mother of the gods|असीम; देवों की माता
अक्षरा|Akshara|g|Imperishable; a letter|अविनाशी; अक्षर
अमृता|Amrita|g|Nectar|अमृत जैसी
अनन्या|Ananya|g|Unique|अनोखी
अंजलि|Anjali|g|An offering with joined hands|जुड़े हाथों की भेंट
अनुष्का|Anushka|g|Grace|कृपा
अन्वी|Anvi|g|A name of Lakshmi|लक्ष्मी का एक नाम
अपर्णा|Aparna|g|A name of Parvati|पार्वती का एक नाम
अर्चना|Archana|g|Worship|पूजा
अवनि|Avani|g|The earth|धरती
अपूर्व|Apurva|u|Like none before|जैसा पहले न हुआ हो
अनमोल|Anmol|u|Priceless|अमूल्य
ईशान|Ishaan|b|Shiva; the north-east|शिव; उत्तर-पूर्व दिशा
ईश्वर|Ishwar|b|God|भगवान
इंद्र|Indra|b|King of the gods|देवों के राजा
इंद्रजीत|Indrajit|b|Conqueror of Indra|इंद्र को जीतने वाला
इंद्रनील|Indranil|b|Sapphire|नीलम
इंद्रेश|Indresh|b|Lord Indra|देवराज इंद्र
इक्षित|Ikshit|b|Seen, regarded|देखा हुआ
इंदीवर|Indivar|b|A blue lotus|नीला कमल
इंदुभूषण|Indubhushan|b|Shiva, adorned with the Moon|चंद्र से सजे शिव
इंदुशेखर|Indushekhar|b|Shiva, crowned with the Moon|चंद्र धारण करने वाले शिव
ईशा|Isha|g|The goddess|देवी
इशिता|Ishita|g|Mastery|प्रभुता
ईशानी|Ishani|g|A name of Parvati|पार्वती का एक नाम
ईश्वरी|Ishwari|g|The goddess|देवी
इरा|Ira|g|The earth; Saraswati|धरती; सरस्वती
इला|Ila|g|The earth|धरती
इंदिरा|Indira|g|A name of Lakshmi|लक्ष्मी का एक नाम
इंदु|Indu|g|The Moon|चाँद
इंदुमती|Indumati|g|The full Moon|पूर्णिमा
इंद्राणी|Indrani|g|Indra's queen|इंद्र की रानी
ईप्सिता|Ipsita|g|Wished for|मनचाही
इरावती|Iravati|g|The river Ravi|रावी नदी
उदय|Uday|b|Sunrise|सूर्योदय
उदित|Udit|b|Risen|उगा हुआ
उद्धव|Uddhav|b|Krishna's friend|कृष्ण के सखा
उज्ज्वल|Ujjwal|b|Bright|चमकीला
उमंग|Umang|b|Enthusiasm|उत्साह
उमेश|Umesh|b|Shiva, lord of Uma|उमा के पति शिव
उत्कर्ष|Utkarsh|b|Advancement|उन्नति
उत्सव|Utsav|b|A festival|त्योहार
उत्तम|Uttam|b|The best|सबसे अच्छा
उत्पल|Utpal|b|A water lily|कमल
उपेंद्र|Upendra|b|A name of Vishnu|विष्णु का एक नाम
उल्लास|Ullas|b|Delight|हर्ष
उदयन|Udayan|b|Rising; a king of Vatsa|उदय; वत्स देश के राजा
उमा|Uma|g|A name of Parvati|पार्वती का एक नाम
उषा|Usha|g|Dawn|भोर
उर्मिला|Urmila|g|Lakshmana's wife|लक्ष्मण की पत्नी
उर्वशी|Urvashi|g|A celestial dancer|एक अप्सरा
उर्वी|Urvi|g|The earth|धरती
ऊर्जा|Urja|g|Energy|शक्ति
उन्नति|Unnati|g|Progress|तरक्की
उपासना|Upasana|g|Devotion|आराधना
उत्तरा|Uttara|g|Higher; Abhimanyu's wife|श्रेष्ठ; अभिमन्यु की पत्नी
ऊर्मि|Urmi|g|A wave|लहर
एकांश|Ekansh|b|One part of the whole|पूर्ण का एक अंश
एकलव्य|Eklavya|b|The self-taught archer|खुद सीखने वाले धनुर्धर
एकनाथ|Eknath|b|The one lord; a poet-saint|एकमात्र स्वामी; एक संत कवि
एकाग्र|Ekagra|b|Focused|एकचित्त
एकांत|Ekant|b|Solitude|शांत जगह
एकाक्ष|Ekaksh|b|A name of Shiva|शिव का एक नाम
एकम|Ekam|u|Oneness|एकत्व
एकता|Ekta|g|Unity|मेल
एला|Ela|g|Cardamom|इलायची
एषा|Esha|g|A wish|इच्छा
एषणा|Eshana|g|Longing, search|चाह, खोज
एकावली|Ekavali|g|A single string of pearls|मोतियों की एक लड़ी
ऐश्वर्या|Aishwarya|g|Splendour|वैभव
ऐंद्री|Aindri|g|The power of Indra|इंद्र की शक्ति
ऐशानी|Aishani|g|A name of Durga|दुर्गा का एक नाम
ओम|Om|b|The sacred syllable|पवित्र ध्वनि
ओंकार|Omkar|b|The sound Om|ॐ की ध्वनि
ओजस|Ojas|b|Vigour|तेज
ओमप्रकाश|Omprakash|b|The light of Om|ॐ का प्रकाश
ओमेश|Omesh|b|Lord of Om|ॐ के स्वामी
ओंकारनाथ|Omkarnath|b|A name of Shiva|शिव का एक नाम
ओजस्वी|Ojasvi|u|Full of vigour|तेजस्वी
ओजस्विनी|Ojaswini|g|Radiant|तेज से भरी
ओजस्विता|Ojaswita|g|Brilliance|तेजस्विता
ओवी|Ovi|g|A Marathi verse form|मराठी काव्य का एक छंद
ओविया|Oviya|g|A painting|चित्र
ऋषभ|Rishabh|b|The best; the second musical note|श्रेष्ठ; दूसरा सुर
ऋषि|Rishi|b|A sage|मुनि
ऋत्विक|Ritwik|b|A Vedic priest|यज्ञ कराने वाला
ऋतुराज|Rituraj|b|Spring, king of the seasons|वसंत
ऋषिकेश|Rishikesh|b|A name of Vishnu|विष्णु का एक नाम
ऋचा|Richa|g|A Vedic hymn|वेद का मंत्र
ऋद्धि|Riddhi|g|Prosperity|समृद्धि
ऋतु|Ritu|g|A season|मौसम
ऋतंभरा|Ritambhara|g|Bearer of truth|सत्य धारण करने वाली
ऋषिका|Rishika|g|A woman sage|विदुषी
ऋजुता|Rujuta|g|Sincerity|सरलता
`;
