/** Names that start with त to न. `name-table.ts` describes the columns. */
export const TA_TO_NA_ROWS = `
तरुण|Tarun|b|Young|युवा
तन्मय|Tanmay|b|Absorbed|लीन
तपन|Tapan|b|The Sun|सूर्य
तनय|Tanay|b|A son|पुत्र
तारक|Tarak|b|A star; a protector|तारा; रक्षक
तरंग|Tarang|b|A wave|लहर
तापस|Tapas|b|An ascetic|तपस्वी
तनुज|Tanuj|b|A son|पुत्र
तक्ष|Taksh|b|Bharata's son|भरत के पुत्र
तथागत|Tathagat|b|The Buddha|बुद्ध
तारा|Tara|g|A star|सितारा
तन्वी|Tanvi|g|Delicate|कोमल
तनुजा|Tanuja|g|A daughter|पुत्री
तनया|Tanaya|g|A daughter|बेटी
तपस्या|Tapasya|g|Devoted effort|साधना
तारिणी|Tarini|g|She who carries across; Durga|पार लगाने वाली; दुर्गा
तापसी|Tapasi|g|A woman ascetic|तपस्विनी
तमन्ना|Tamanna|g|A wish|इच्छा
तनुश्री|Tanushree|g|Graceful|सुंदर
तिलक|Tilak|b|An auspicious mark|माथे का शुभ चिह्न
तीर्थ|Tirth|b|A holy place|पवित्र स्थान
तीर्थंकर|Tirthankar|b|A Jain teacher|जैन धर्म के गुरु
त्रिलोक|Trilok|b|The three worlds|तीनों लोक
त्रिभुवन|Tribhuvan|b|The three worlds|तीनों भुवन
त्रिलोचन|Trilochan|b|The three-eyed Shiva|तीन नेत्रों वाले शिव
तितिक्षा|Titiksha|g|Forbearance|सहनशीलता
तिलोत्तमा|Tilottama|g|A celestial dancer|एक अप्सरा
तिथि|Tithi|g|A lunar day|चंद्र दिवस
तितली|Titli|g|A butterfly|रंगीन पंखों वाली
तीस्ता|Teesta|g|A Himalayan river|हिमालय की एक नदी
तृप्ति|Tripti|g|Contentment|संतोष
तृषा|Trisha|g|Longing|चाह
त्रिवेणी|Triveni|g|The meeting of three rivers|तीन नदियों का संगम
त्विषा|Twisha|g|Brilliance|चमक
तुषार|Tushar|b|Snow, dew|हिम, ओस
तुहिन|Tuhin|b|Snow|हिम
तुकाराम|Tukaram|b|A poet-saint of Maharashtra|महाराष्ट्र के संत कवि
तुलसीदास|Tulsidas|b|The poet of the Ramcharitmanas|रामचरितमानस के कवि
तुंगनाथ|Tungnath|b|Shiva, lord of the peaks|शिखरों के स्वामी शिव
तुलसी|Tulsi|g|Holy basil|पवित्र पौधा
तूलिका|Tulika|g|A paintbrush|कूची
तुष्टि|Tushti|g|Contentment|संतोष
तुहिना|Tuhina|g|Dew|ओस
तुलजा|Tulja|g|The goddess Bhavani|देवी भवानी
तेज|Tej|b|Radiance|चमक
तेजस|Tejas|b|Brilliance|प्रकाश
तेजपाल|Tejpal|b|Guardian of splendour|तेज का रक्षक
तेजेंद्र|Tejendra|b|Lord of radiance|तेज का स्वामी
तेजवीर|Tejveer|b|Radiant and brave|तेजस्वी वीर
तेजस्वी|Tejasvi|u|Radiant|तेज से भरा
तेजल|Tejal|g|Lustrous|चमकदार
तेजस्विनी|Tejaswini|g|Radiant|तेज से भरी
तेजश्री|Tejashree|g|Radiant beauty|तेज की शोभा
तोष|Tosh|b|Contentment|संतोष
तोषित|Toshit|b|Pleased|संतुष्ट
तोषण|Toshan|b|Giving satisfaction|संतोष देने वाला
तोषी|Toshi|g|Contented|संतोषी
तोषिता|Toshita|g|Pleased|प्रसन्न
तोया|Toya|g|Water|जल
तोरल|Toral|g|A folk saint of Kutch|कच्छ की लोक संत
थानेश्वर|Thaneshwar|b|Shiva, lord of the place|स्थान के स्वामी शिव
थंगम|Thangam|g|Gold|सोना
थामरई|Thamarai|g|A lotus|कमल
दक्ष|Daksh|b|Capable|कुशल
दर्शन|Darshan|b|Vision|दृष्टि
दर्श|Darsh|b|A sight|झलक
दर्पण|Darpan|b|A mirror|आईना
दामोदर|Damodar|b|A name of Krishna|कृष्ण का एक नाम
दयानंद|Dayanand|b|One who delights in kindness|दया में आनंद पाने वाला
दत्तात्रेय|Dattatreya|b|The son of the sage Atri|अत्रि ऋषि के पुत्र
दशरथ|Dashrath|b|Rama's father|राम के पिता
दामिनी|Damini|g|Lightning|बिजली
दया|Daya|g|Kindness|करुणा
दर्शना|Darshana|g|Seeing|दृष्टि
दमयंती|Damayanti|g|Nala's queen|नल की रानी
दक्षा|Daksha|g|Capable; the earth|कुशल; धरती
दक्षिता|Dakshita|g|Skill|कुशलता
दाक्षायणी|Dakshayani|g|Sati, Daksha's daughter|दक्ष की पुत्री सती
दीपक|Deepak|b|A lamp|दीया
दीप|Deep|b|A light|दीया
दिनेश|Dinesh|b|The Sun|सूर्य
दिलीप|Dilip|b|A king of the solar line|सूर्यवंश के एक राजा
दिवाकर|Divakar|b|The Sun|सूर्य
दिव्यांश|Divyansh|b|Part of the divine|दिव्य अंश
दिगंत|Digant|b|The horizon|क्षितिज
दीपांकर|Dipankar|b|One who lights lamps|दीप जलाने वाला
दिग्विजय|Digvijay|b|Victorious everywhere|हर दिशा में विजयी
दीपा|Deepa|g|A lamp|दीपक
दीपिका|Deepika|g|A little lamp|छोटा दीया
दीप्ति|Deepti|g|Glow|चमक
दीक्षा|Diksha|g|Initiation|गुरु से मिली शिक्षा
दिव्या|Divya|g|Divine|अलौकिक
दिशा|Disha|g|Direction|राह
दीया|Diya|g|A lamp|दीपक
दीपाली|Deepali|g|A row of lamps|दीपों की पंक्ति
दृष्टि|Drishti|g|Sight|नज़र
दुष्यंत|Dushyant|b|Shakuntala's husband|शकुंतला के पति
दुर्गेश|Durgesh|b|Lord of the fort; Shiva|दुर्ग का स्वामी; शिव
दुलाल|Dulal|b|Beloved|लाड़ला
दुर्गादास|Durgadas|b|Servant of Durga|दुर्गा का सेवक
दुर्जय|Durjay|b|Hard to defeat|जिसे जीतना कठिन हो
द्रुपद|Drupad|b|A king of Panchala|पांचाल के राजा
दुर्गा|Durga|g|The invincible goddess|अजेय देवी
दूर्वा|Durva|g|Sacred grass|पवित्र दूब
दुलारी|Dulari|g|Beloved|लाड़ली
द्युति|Dyuti|g|Lustre|कांति
देव|Dev|b|Divine|देवता
देवेंद्र|Devendra|b|King of the gods|देवों के राजा
देवांश|Devansh|b|Part of God|ईश्वर का अंश
देवेश|Devesh|b|Lord of the gods|देवों के स्वामी
देवव्रत|Devavrat|b|A name of Bhishma|भीष्म का एक नाम
देवाशीष|Devashish|b|God's blessing|ईश्वर का आशीर्वाद
देवदत्त|Devdatt|b|Given by God|ईश्वर का दिया हुआ
दैविक|Daivik|b|Divine|दिव्य
देवी|Devi|g|A goddess|भगवती
देविका|Devika|g|A little goddess|छोटी देवी
देवकी|Devaki|g|Krishna's mother|कृष्ण की माता
देवयानी|Devyani|g|Shukracharya's daughter|शुक्राचार्य की पुत्री
देवांशी|Devanshi|g|Part of God|ईश्वर का अंश
देवश्री|Devashree|g|Divine beauty|दिव्य शोभा
देशना|Deshna|g|A teaching|उपदेश
दौलत|Daulat|b|Wealth|संपत्ति
द्रोण|Dron|b|The teacher of the Pandavas|पांडवों के गुरु
दोला|Dola|g|A swing|झूला
दोयल|Doyel|g|The magpie robin|एक गाने वाली चिड़िया
द्रौपदी|Draupadi|g|The princess of Panchala|पांचाल की राजकुमारी
धनंजय|Dhananjay|b|A name of Arjuna|अर्जुन का एक नाम
धनुष|Dhanush|b|A bow|कमान
धर्मेंद्र|Dharmendra|b|Lord of dharma|धर्म का स्वामी
धर्मेश|Dharmesh|b|Master of dharma|धर्म का स्वामी
धवल|Dhaval|b|Pure white|उजला
धीरज|Dheeraj|b|Patience|धैर्य
धीरेंद्र|Dhirendra|b|Lord of the steadfast|धीरों में श्रेष्ठ
धैर्य|Dhairya|b|Patience|धीरज
ध्रुव|Dhruv|b|The pole star|अटल तारा
धरा|Dhara|g|The earth|धरती
धरणी|Dharani|g|The earth|पृथ्वी
धनश्री|Dhanashree|g|Lakshmi; a raga|लक्ष्मी; एक राग
धानी|Dhani|g|Fresh green|हल्का हरा रंग
धन्या|Dhanya|g|Blessed|भाग्यशाली
धात्री|Dhatri|g|The nurturing earth|पालने वाली धरती
धृति|Dhriti|g|Steadiness|धैर्य
ध्वनि|Dhwani|g|Sound|आवाज़
नमन|Naman|b|A respectful bow|प्रणाम
नकुल|Nakul|b|The fourth Pandava|चौथे पांडव
नवीन|Naveen|b|New|नया
नरेंद्र|Narendra|b|A king|राजा
नरेश|Naresh|b|A king|राजा
नारायण|Narayan|b|A name of Vishnu|विष्णु का एक नाम
नचिकेत|Nachiket|b|The young seeker of the Upanishad|उपनिषद का जिज्ञासु बालक
नंदन|Nandan|b|One who brings joy|आनंद देने वाला
नलिन|Nalin|b|A lotus|कमल
नयन|Nayan|b|The eye|आँख
नवनीत|Navneet|u|Fresh butter|ताज़ा मक्खन
नंदिनी|Nandini|g|A daughter who brings joy|आनंद देने वाली बेटी
नंदिता|Nandita|g|Happy|प्रसन्न
नम्रता|Namrata|g|Humility|विनय
नव्या|Navya|g|New|नई
नलिनी|Nalini|g|A lotus|कमलिनी
नर्मदा|Narmada|g|A sacred river|एक पवित्र नदी
नमिता|Namita|g|Humble|विनम्र
नयनतारा|Nayantara|g|Star of the eyes|आँखों का तारा
नील|Neel|b|Blue|नीला
नीरज|Neeraj|b|A lotus|कमल
निखिल|Nikhil|b|Whole|संपूर्ण
नितिन|Nitin|b|One of good principles|नीति पर चलने वाला
निशांत|Nishant|b|Daybreak|भोर
निर्मल|Nirmal|b|Pure|स्वच्छ
नीरव|Nirav|b|Quiet|शांत
निलय|Nilay|b|A home|घर
निनाद|Ninad|b|Resonance|गूँज
निकुंज|Nikunj|b|A bower|लताओं का मंडप
निधि|Nidhi|g|Treasure|खज़ाना
निशा|Nisha|g|Night|रात
नीलम|Neelam|g|Sapphire|नीला रत्न
निहारिका|Niharika|g|A nebula|तारों का बादल
नित्या|Nitya|g|Eternal|शाश्वत
निष्ठा|Nishtha|g|Dedication|लगन
नीति|Niti|g|Ethics|सदाचार
निवेदिता|Nivedita|g|Dedicated|समर्पित
नियति|Niyati|g|Destiny|भाग्य
नूर|Noor|u|Light|रोशनी
नूतन|Nutan|g|New|नई
नूपुर|Nupur|g|An anklet|पायल
नूरी|Noori|g|Radiant|रोशन
नेमिनाथ|Neminath|b|The twenty-second Tirthankara|बाईसवें तीर्थंकर
नेत्रपाल|Netrapal|b|Guardian of the eyes|आँखों का रक्षक
नैतिक|Naitik|b|Principled|नीतिवान
नैमिष|Naimish|b|A sacred forest|एक पवित्र वन
नैषध|Naishadh|b|King Nala|राजा नल
नेहल|Nehal|u|Loving|स्नेही
नेहा|Neha|g|Affection|स्नेह
नेत्रा|Netra|g|The eyes|आँखें
नैना|Naina|g|The eyes|नयन
नैनिका|Nainika|g|The pupil of the eye|आँख की पुतली
नौनिहाल|Naunihal|b|A young sapling|नया पौधा
नौनिध|Naunidh|u|The nine treasures|नौ निधियाँ
नोयोनिका|Noyonika|g|With lovely eyes|सुंदर आँखों वाली
`;
