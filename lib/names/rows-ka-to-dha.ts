/** Names that start with क to ढ. `name-table.ts` describes the columns. */
export const KA_TO_DHA_ROWS = `
कबीर|Kabir|b|Great; the poet-saint|महान; संत कवि
कमल|Kamal|b|A lotus|कमल का फूल
करण|Karan|b|A doer; the generous warrior|करने वाला; दानवीर योद्धा
कार्तिक|Kartik|b|A holy month; Shiva's son|एक पवित्र महीना; शिव के पुत्र
कपिल|Kapil|b|The sage of Samkhya|सांख्य दर्शन के मुनि
कल्याण|Kalyan|b|Well-being|भलाई
कनिष्क|Kanishk|b|A Kushan emperor|एक कुषाण सम्राट
कवीश|Kavish|b|Lord of poets|कवियों में श्रेष्ठ
कान्हा|Kanha|b|The young Krishna|बाल कृष्ण
कश्यप|Kashyap|b|A Vedic sage|एक वैदिक ऋषि
काव्या|Kavya|g|Poetry|कविता
कविता|Kavita|g|A poem|काव्य
कल्पना|Kalpana|g|Imagination|मन की उड़ान
काजल|Kajal|g|Kohl|आँखों का अंजन
कनिका|Kanika|g|A small grain|छोटा कण
करुणा|Karuna|g|Compassion|दया
कावेरी|Kaveri|g|A river of the south|दक्षिण की एक नदी
कस्तूरी|Kasturi|g|Musk|मृग की सुगंध
कंचन|Kanchan|g|Gold|सोना
काशवी|Kashvi|g|Shining|चमकती हुई
कादंबरी|Kadambari|g|A name of Saraswati|सरस्वती का एक नाम
क्षमा|Kshama|g|Forgiveness|माफ़ी
किरण|Kiran|u|A ray of light|रोशनी की रेखा
किशोर|Kishor|b|Youthful|नवयुवक
किशन|Kishan|b|A name of Krishna|कृष्ण का एक नाम
किरीट|Kirit|b|A crown|मुकुट
कीर्तन|Kirtan|b|A song of praise|भजन
किंशुक|Kinshuk|b|The palash flower|पलाश का फूल
किसलय|Kislay|b|A new leaf|नई कोंपल
कृष्ण|Krishna|b|The dark one; Lord Krishna|साँवले; भगवान कृष्ण
क्षितिज|Kshitij|b|The horizon|जहाँ धरती और आकाश मिलें
कीर्ति|Kirti|g|Fame|यश
किशोरी|Kishori|g|Youthful; Radha|नवयुवती; राधा
किन्नरी|Kinnari|g|A celestial musician|स्वर्ग की गायिका
कीर्तना|Kirtana|g|A devotional song|भक्ति गीत
कृति|Kriti|g|A creation|रचना
कृपा|Kripa|g|Grace|अनुग्रह
कृतिका|Kritika|g|The Pleiades|कृत्तिका नक्षत्र
क्षिप्रा|Kshipra|g|Swift; the river of Ujjain|तेज़; उज्जैन की नदी
कुणाल|Kunal|b|A lotus; Ashoka's son|कमल; अशोक के पुत्र
कुश|Kush|b|Rama's son|राम के पुत्र
कुशल|Kushal|b|Skilful|निपुण
कुशाग्र|Kushagra|b|Sharp-minded|तेज़ बुद्धि वाला
कुमार|Kumar|b|A prince|राजकुमार
कुंदन|Kundan|b|Pure gold|खरा सोना
कुलदीप|Kuldeep|b|Lamp of the family|कुल का दीपक
कुबेर|Kuber|b|The god of wealth|धन के देवता
कुसुम|Kusum|g|A flower|फूल
कुमुद|Kumud|g|A night lily|रात में खिलने वाला कमल
कुमुदिनी|Kumudini|g|A white water lily|सफ़ेद कुमुद
कुंती|Kunti|g|Mother of the Pandavas|पांडवों की माता
कुहू|Kuhu|g|The koel's call|कोयल की बोली
कुमकुम|Kumkum|g|Vermilion|रोली
केशव|Keshav|b|A name of Krishna|कृष्ण का एक नाम
केदार|Kedar|b|Shiva; a raga|शिव; एक राग
केतन|Ketan|b|A banner; a home|ध्वज; घर
केवल|Keval|b|Absolute|पूर्ण
केयूर|Keyur|b|An armlet|बाजूबंद
कैलाश|Kailash|b|Shiva's mountain|शिव का पर्वत
कैवल्य|Kaivalya|b|Liberation|मुक्ति
केतकी|Ketaki|g|The kewra flower|केवड़े का फूल
केसर|Kesar|g|Saffron|ज़ाफ़रान
केया|Keya|g|A monsoon flower|बरसात का एक फूल
कैरवी|Kairavi|g|Moonlight|चाँदनी
केका|Keka|g|The peacock's call|मोर की बोली
कोविद|Kovid|b|Learned|विद्वान
कौशल|Kaushal|b|Skill|हुनर
कौशिक|Kaushik|b|The sage Vishwamitra|ऋषि विश्वामित्र
कौस्तुभ|Kaustubh|b|Vishnu's jewel|विष्णु की मणि
कौटिल्य|Kautilya|b|A name of Chanakya|चाणक्य का एक नाम
कोमल|Komal|g|Tender|नाज़ुक
कोकिला|Kokila|g|The koel|कोयल
कोयल|Koyal|g|A songbird|मीठा गाने वाली चिड़िया
कोंपल|Kopal|g|A new shoot|नई पत्ती
कौमुदी|Kaumudi|g|Moonlight|चाँदनी
कौशल्या|Kaushalya|g|Rama's mother|राम की माता
कौशिकी|Kaushiki|g|A name of Durga|दुर्गा का एक नाम
खिलन|Khilan|b|Blossoming|खिलना
खुश|Khush|b|Happy|प्रसन्न
खुशाल|Khushal|b|Prosperous|खुशहाल
खुशवंत|Khushwant|b|Full of happiness|खुशी से भरा
खुशी|Khushi|g|Happiness|आनंद
खुशबू|Khushboo|g|Fragrance|सुगंध
खुशप्रीत|Khushpreet|u|Loving and happy|प्रेम और खुशी से भरा
खुशदीप|Khushdeep|u|Lamp of happiness|खुशी का दीपक
खेम|Khem|b|Well-being|कुशलता
खेमराज|Khemraj|b|King of well-being|कुशलता का राजा
खेमचंद|Khemchand|b|Moon of well-being|कुशलता का चाँद
खेमा|Khema|g|Well-being; a disciple of the Buddha|कुशलता; बुद्ध की शिष्या
खेया|Kheya|g|A ferry boat|नाव
खोकन|Khokan|b|A dear little boy|प्यारा बालक
गगन|Gagan|b|The sky|आकाश
गणेश|Ganesh|b|The remover of obstacles|विघ्नहर्ता
गजानन|Gajanan|b|A name of Ganesha|गणेश का एक नाम
गजेंद्र|Gajendra|b|King of elephants|हाथियों का राजा
गंगाधर|Gangadhar|b|Shiva, who bears the Ganga|गंगा धारण करने वाले शिव
गर्वित|Garvit|b|Proud|गर्व से भरा
गंधर्व|Gandharv|b|A celestial musician|स्वर्ग का गायक
गगनदीप|Gagandeep|u|Lamp of the sky|आकाश का दीपक
गायत्री|Gayatri|g|A Vedic mantra|एक वैदिक मंत्र
गार्गी|Gargi|g|A Vedic philosopher|एक वैदिक विदुषी
गरिमा|Garima|g|Dignity|गौरव
गंगा|Ganga|g|The sacred river|पवित्र नदी
गाथा|Gatha|g|A story in verse|गाई जाने वाली कथा
गंगोत्री|Gangotri|g|The source of the Ganga|गंगा का उद्गम
गिरीश|Girish|b|Shiva, lord of the mountain|पर्वत के स्वामी शिव
गिरिधर|Giridhar|b|Krishna, who lifted the hill|पर्वत उठाने वाले कृष्ण
गिरिराज|Giriraj|b|King of mountains|पर्वतों का राजा
गीतेश|Gitesh|b|Lord of the Gita|गीता के स्वामी
गिरींद्र|Girindra|b|Lord of mountains|पर्वतों का स्वामी
गीत|Geet|u|A song|गाना
गीता|Geeta|g|The sacred song|पवित्र गीत
गीतिका|Geetika|g|A little song|छोटा गीत
गीतांजलि|Geetanjali|g|An offering of songs|गीतों की भेंट
गिरिजा|Girija|g|Parvati, born of the mountain|पर्वत की पुत्री पार्वती
गीताली|Gitali|g|Melodious|सुरीली
ग्रीष्मा|Grishma|g|Summer|गर्मी की ऋतु
गुलशन|Gulshan|b|A flower garden|फूलों का बाग
गुरुदत्त|Gurudatt|b|Given by the guru|गुरु का दिया हुआ
गुणवंत|Gunvant|b|Virtuous|गुणी
गुलाब|Gulab|b|A rose|गुलाब का फूल
गुरदीप|Gurdeep|u|Lamp of the guru|गुरु का दीपक
गुरप्रीत|Gurpreet|u|Love of the guru|गुरु का प्रेम
गुरमीत|Gurmeet|u|Friend of the guru|गुरु का मित्र
गुंजन|Gunjan|u|Humming|भौंरे की गूँज
गुरलीन|Gurleen|g|Absorbed in the guru|गुरु में लीन
गुंजा|Gunja|g|A bright red seed|लाल रत्ती
गुणवती|Gunvati|g|Virtuous|गुणों वाली
गेंदालाल|Gendalal|b|Dear as a marigold|गेंदे जैसा प्यारा
गैरिक|Gairik|b|Ochre|गेरुआ
गोपाल|Gopal|b|Krishna, the cowherd|गायों को पालने वाले कृष्ण
गोविंद|Govind|b|A name of Krishna|कृष्ण का एक नाम
गोकुल|Gokul|b|Krishna's childhood home|कृष्ण के बचपन का गाँव
गोपेश|Gopesh|b|Lord of the cowherds|ग्वालों के स्वामी
गौरव|Gaurav|b|Honour|सम्मान
गौतम|Gautam|b|The Buddha; a sage|बुद्ध; एक ऋषि
गौरांग|Gaurang|b|Golden-limbed; Chaitanya|सुनहरे अंगों वाला; चैतन्य
गौरीश|Gaurish|b|Shiva, lord of Gauri|गौरी के पति शिव
गौरी|Gauri|g|A name of Parvati|पार्वती का एक नाम
गौतमी|Gautami|g|The river Godavari|गोदावरी नदी
गोपिका|Gopika|g|A cowherd girl of Braj|ब्रज की गोपी
गोमती|Gomati|g|The river of Lucknow|लखनऊ की नदी
गोदावरी|Godavari|g|A sacred river|एक पवित्र नदी
गौरिका|Gaurika|g|A young girl; Gauri|बालिका; गौरी
घनश्याम|Ghanshyam|b|Krishna, dark as a cloud|बादल जैसे साँवले कृष्ण
घनानंद|Ghananand|b|Deep joy; a Braj poet|गहरा आनंद; ब्रज के कवि
घनेंद्र|Ghanendra|b|Indra, lord of clouds|बादलों के स्वामी इंद्र
चंदन|Chandan|b|Sandalwood|सुगंधित लकड़ी
चंद्रेश|Chandresh|b|Lord of the Moon|चंद्रमा के स्वामी
चंद्रकांत|Chandrakant|b|The moonstone|चंद्रमणि
चंद्रशेखर|Chandrashekhar|b|Shiva, crowned with the Moon|चंद्र धारण करने वाले शिव
चाणक्य|Chanakya|b|The teacher of statecraft|नीति के आचार्य
चरण|Charan|b|Revered feet|पूज्य पाँव
चयन|Chayan|b|A choice|चुनाव
चारुदत्त|Charudatt|b|Born of beauty|सुंदरता की देन
चक्रधर|Chakradhar|b|Vishnu, who holds the discus|चक्र धारण करने वाले विष्णु
चाँदनी|Chandni|g|Moonlight|चाँद की रोशनी
चारु|Charu|g|Lovely|सुंदर
चारुलता|Charulata|g|A lovely vine|सुंदर बेल
चार्वी|Charvi|g|Beautiful|सुंदर
चंद्रिका|Chandrika|g|Moonlight|चाँदनी
चंपा|Champa|g|A fragrant flower|एक सुगंधित फूल
चंचल|Chanchal|g|Lively|चुलबुली
चंदना|Chandana|g|Sandalwood|चंदन जैसी
चमेली|Chameli|g|Jasmine|एक सुगंधित सफ़ेद फूल
चिराग|Chirag|b|A lamp|दीपक
चिन्मय|Chinmay|b|Full of awareness|चेतना से भरा
चिंतन|Chintan|b|Reflection|मनन
चिरंजीव|Chiranjeev|b|Everlasting|सदा रहने वाला
चित्रांश|Chitransh|b|Part of a picture|चित्र का अंश
चिदानंद|Chidanand|b|The joy of awareness|चेतना का आनंद
चित्तरंजन|Chittaranjan|b|Pleasing to the mind|मन को भाने वाला
चित्रा|Chitra|g|Bright; a star|चमकीली; एक नक्षत्र
चिन्मयी|Chinmayi|g|Full of awareness|चेतना से भरी
चित्रांगदा|Chitrangada|g|The princess of Manipur|मणिपुर की राजकुमारी
चित्रलेखा|Chitralekha|g|Lovely as a picture|चित्र जैसी सुंदर
चित्राली|Chitrali|g|A row of pictures|चित्रों की पंक्ति
चूड़ामणि|Chudamani|u|A crest jewel|मुकुट की मणि
चुन्नीलाल|Chunnilal|b|Dear as a small ruby|छोटे माणिक जैसा प्यारा
चुन्नी|Chunni|g|A small ruby|छोटा माणिक
चुमकी|Chumki|g|A sparkling sequin|चमकता सितारा
चेतन|Chetan|b|Conscious|जागरूक
चेतक|Chetak|b|Maharana Pratap's horse|महाराणा प्रताप का घोड़ा
चेतस|Chetas|b|The mind|मन
चैतन्य|Chaitanya|b|Consciousness|चेतना
चेरन|Cheran|b|A Chera king|चेर वंश का राजा
चेतना|Chetna|g|Awareness|जागरूकता
चैताली|Chaitali|g|Born in the month of Chaitra|चैत्र में जन्मी
चैत्रा|Chaitra|g|The first month of spring|वसंत का पहला महीना
चेष्टा|Cheshta|g|Endeavour|प्रयास
चोलन|Cholan|b|A Chola king|चोल वंश का राजा
चोखा|Chokha|b|Pure; a poet-saint|खरा; एक संत कवि
छत्रपाल|Chhatrapal|b|Keeper of the royal canopy|छत्र का रक्षक
छत्रसाल|Chhatrasal|b|A king of Bundelkhand|बुंदेलखंड के राजा
छैलबिहारी|Chhailbihari|b|A name of Krishna|कृष्ण का एक नाम
छवि|Chhavi|g|An image; radiance|तस्वीर; शोभा
छाया|Chhaya|g|Shade|छाँव
छंदा|Chhanda|g|Poetic rhythm|कविता की लय
जय|Jai|b|Victory|जीत
जयंत|Jayant|b|Victorious|विजयी
जयेश|Jayesh|b|Lord of victory|विजय का स्वामी
जयदीप|Jaideep|b|Lamp of victory|जीत का दीपक
जयदेव|Jaidev|b|The poet of the Gita Govinda|गीत गोविंद के कवि
जगदीश|Jagdish|b|Lord of the world|जगत के स्वामी
जतिन|Jatin|b|A name of Shiva|शिव का एक नाम
जनक|Janak|b|Sita's father|सीता के पिता
जलज|Jalaj|b|A lotus|कमल
जसवंत|Jaswant|b|Renowned|यशस्वी
जया|Jaya|g|Victory|विजय
जाह्नवी|Jahnavi|g|The river Ganga|गंगा नदी
जानकी|Janaki|g|Sita, Janaka's daughter|जनक की पुत्री सीता
जागृति|Jagriti|g|Awakening|जागरण
जयश्री|Jayashree|g|The goddess of victory|विजय की देवी
जयंती|Jayanti|g|Victorious; Durga|विजयी; दुर्गा
जसलीन|Jasleen|g|Absorbed in praise|गुणगान में लीन
जमुना|Jamuna|g|The river Yamuna|यमुना नदी
जीत|Jeet|b|Victory|विजय
जीवन|Jeevan|b|Life|ज़िंदगी
जितेंद्र|Jitendra|b|Master of the senses|इंद्रियों को जीतने वाला
जितेश|Jitesh|b|Lord of victory|जीत का स्वामी
जिष्णु|Jishnu|b|Triumphant; Arjuna|विजयी; अर्जुन
जिग्नेश|Jignesh|b|Eager to know|जानने को उत्सुक
जिनेश|Jinesh|b|Lord of the Jinas|जिनों के स्वामी
जिया|Jiya|g|The heart|मन
जीविका|Jivika|g|Source of life|जीवन का आधार
जिज्ञासा|Jigyasa|g|Curiosity|जानने की चाह
जीवंतिका|Jivantika|g|The goddess who guards children|बच्चों की रक्षक देवी
जीविता|Jeevitha|g|Life|जीवन
झंकार|Jhankar|b|A ringing sound|झनकार
झूलन|Jhulan|u|A swing; a festival of Krishna|झूला; कृष्ण का एक उत्सव
झलक|Jhalak|g|A glimpse|एक नज़र
झरना|Jharna|g|A waterfall|पहाड़ से गिरती धारा
झनक|Jhanak|g|The tinkle of anklets|पायल की आवाज़
झिलमिल|Jhilmil|g|Twinkling|टिमटिमाती
झील|Jheel|g|A lake|सरोवर
झुम्पा|Jhumpa|g|A cluster of flowers|फूलों का गुच्छा
टगर|Tagar|g|Crape jasmine|चाँदनी का फूल
टीकम|Tikam|b|Vishnu, who took three strides|तीन पग भरने वाले विष्णु
टीकाराम|Tikaram|b|Rama with the royal mark|राजतिलक वाले राम
टिया|Tiya|g|A parrot|तोता
ट्विंकल|Twinkle|g|A sparkle|टिमटिमाहट
टुलटुल|Tultul|g|Soft|कोमल
टेकचंद|Tekchand|b|Firm in resolve|संकल्प का पक्का
टेकराज|Tekraj|b|A king who gives support|सहारा देने वाला राजा
टेसू|Tesu|u|The palash flower|पलाश का फूल
टोडरमल|Todarmal|b|Akbar's finance minister|अकबर के वित्त मंत्री
ठाकुर|Thakur|b|The lord|स्वामी
ठाकुरदास|Thakurdas|b|Servant of the lord|प्रभु का सेवक
डाली|Dali|g|A flowering bough|फूलों की टहनी
डालिया|Dalia|g|The dahlia flower|डहलिया का फूल
डिंपल|Dimple|g|A dimple|गाल का गड्ढा
डूंगर|Dungar|b|A hill|पहाड़ी
डेज़ी|Daisy|g|The daisy flower|गुलबहार का फूल
डोलन|Dolan|g|Swaying|झूलना
ढोला|Dhola|b|The hero of a Rajasthani ballad|राजस्थानी लोकगाथा का नायक
`;
