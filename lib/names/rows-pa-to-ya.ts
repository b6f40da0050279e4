/** Names that start with प to य. `name-table.ts` describes the columns. */
export const PA_TO_YA_ROWS = `
पार्थ|Parth|b|A name of Arjuna|अर्जुन का एक नाम
पंकज|Pankaj|b|A lotus|कमल
पवन|Pawan|b|The wind|हवा
पराग|Parag|b|Pollen|फूलों की रज
पारस|Paras|b|The stone that makes gold|सोना बनाने वाला पत्थर
पलाश|Palash|b|The flame-of-the-forest tree|टेसू का पेड़
परम|Param|b|Supreme|सर्वोच्च
पल्लव|Pallav|b|A new leaf|नया पत्ता
प्रणव|Pranav|b|The syllable Om|ॐ
प्रकाश|Prakash|b|Light|रोशनी
प्रतीक|Prateek|b|A symbol|चिह्न
प्रशांत|Prashant|b|Calm|शांत
प्रभात|Prabhat|b|Morning|सुबह
पल्लवी|Pallavi|g|A new shoot|नई कोंपल
पायल|Payal|g|An anklet|पाज़ेब
पार्वती|Parvati|g|Daughter of the mountain|पर्वत की पुत्री
पद्मा|Padma|g|A lotus; Lakshmi|कमल; लक्ष्मी
पलक|Palak|g|An eyelid|आँख का आवरण
परी|Pari|g|A fairy|अप्सरा
पावनी|Pavani|g|Purifying|पवित्र करने वाली
पंखुड़ी|Pankhuri|g|A petal|फूल की पत्ती
प्रज्ञा|Pragya|g|Wisdom|बुद्धि
प्राची|Prachi|g|The east|पूर्व दिशा
प्रगति|Pragati|g|Progress|उन्नति
प्रतिभा|Pratibha|g|Talent|हुनर
पीयूष|Piyush|b|Nectar|अमृत
पिनाक|Pinak|b|Shiva's bow|शिव का धनुष
पीतांबर|Pitambar|b|Vishnu, robed in yellow|पीले वस्त्र वाले विष्णु
पिनाकी|Pinaki|b|Shiva, who holds the bow|धनुषधारी शिव
प्रीतम|Pritam|b|Beloved|सबसे प्रिय
प्रियांशु|Priyanshu|b|A beloved ray of light|प्यारी किरण
पृथ्वी|Prithvi|b|The earth|धरती
पिया|Piya|g|Beloved|प्रिय
पीहू|Pihu|g|A bird's sweet call|पंछी की मीठी बोली
पियाली|Piyali|g|The chironji tree|चिरौंजी का पेड़
प्रिया|Priya|g|Dear|प्यारी
प्रीति|Preeti|g|Love|प्रेम
प्रियंका|Priyanka|g|Lovable|प्यारी
पृथा|Pritha|g|A name of Kunti|कुंती का एक नाम
पुनीत|Puneet|b|Pure|पवित्र
पुलकित|Pulkit|b|Thrilled|रोमांचित
पुष्कर|Pushkar|b|A lotus; a sacred lake|कमल; एक पवित्र सरोवर
पूरब|Purab|b|The east|पूर्व दिशा
पुरुषोत्तम|Purushottam|b|The best of men|पुरुषों में श्रेष्ठ
पूर्णेंदु|Purnendu|b|The full Moon|पूरा चाँद
पुष्पेंद्र|Pushpendra|b|Lord of flowers|फूलों का राजा
पूजा|Pooja|g|Worship|आराधना
पूनम|Poonam|g|The full Moon|पूर्णिमा
पूर्णिमा|Purnima|g|The night of the full Moon|पूरे चाँद की रात
पुष्पा|Pushpa|g|A flower|फूल
पूर्वी|Purvi|g|Eastern; a raga|पूर्व की; एक राग
पूर्वा|Purva|g|The first; the east|पहली; पूर्व दिशा
पुण्या|Punya|g|Virtuous|पवित्र
पेरुमाल|Perumal|b|The great one; Vishnu|महान; विष्णु
प्रेम|Prem|b|Love|प्यार
प्रेरक|Prerak|b|One who inspires|प्रेरणा देने वाला
प्रेमांशु|Premanshu|b|A ray of love|प्रेम की किरण
पेमा|Pema|u|A lotus|कमल
प्रेरणा|Prerna|g|Inspiration|उत्साह जगाने वाली
प्रेमा|Prema|g|Love|प्रेम
प्रेक्षा|Preksha|g|Insight|गहरी दृष्टि
प्रेमलता|Premlata|g|A vine of love|प्रेम की बेल
पौरुष|Paurush|b|Valour|पराक्रम
पौरव|Paurav|b|A descendant of King Puru|राजा पुरु का वंशज
पोषिता|Poshita|g|Cherished|लाड़ से पली
पौलोमी|Paulomi|g|Indra's queen|इंद्र की रानी
पौषाली|Paushali|g|Born in the month of Pausha|पौष में जन्मी
पोन्नी|Ponni|g|Golden; the river Kaveri|सुनहरी; कावेरी नदी
फाल्गुन|Phalgun|b|A spring month; Arjuna|वसंत का महीना; अर्जुन
फणींद्र|Phanindra|b|Shesha, king of serpents|नागों के राजा शेष
फणीश्वर|Phanishwar|b|Lord of serpents|नागों के स्वामी
फ़तेह|Fateh|b|Victory|जीत
फूलचंद|Phoolchand|b|Lovely as flower and Moon|फूल और चाँद जैसा
फाल्गुनी|Falguni|g|Born in the month of Phalguna|फाल्गुन में जन्मी
फ़लक|Falak|g|The sky|आसमान
फुलवा|Phulwa|g|A blossom|फूल
फोरम|Foram|g|Fragrance|सुगंध
बलराम|Balram|b|Krishna's elder brother|कृष्ण के बड़े भाई
बादल|Badal|b|A cloud|मेघ
बद्रीनाथ|Badrinath|b|Vishnu, lord of Badri|बद्री के स्वामी विष्णु
बलवीर|Balveer|b|Strong and brave|बलवान वीर
बानी|Bani|g|Sacred speech|पवित्र वाणी
बरखा|Barkha|g|Rain|बारिश
बिपिन|Bipin|b|A forest|वन
बृजेश|Brijesh|b|Krishna, lord of Braj|ब्रज के स्वामी कृष्ण
बिंदु|Bindu|g|A drop|बूँद
बिपाशा|Bipasha|g|The river Beas|ब्यास नदी
बुद्धदेव|Buddhadev|b|Lord Buddha|भगवान बुद्ध
बुद्धप्रिय|Buddhapriya|b|Dear to the Buddha|बुद्ध का प्रिय
बुलबुल|Bulbul|g|A songbird|गाने वाली चिड़िया
बुद्धि|Buddhi|g|Intellect|समझ
बेला|Bela|g|Jasmine|मोगरे का फूल
बैजनाथ|Baijnath|b|A name of Shiva|शिव का एक नाम
बैसाखी|Baisakhi|g|The spring harvest festival|फ़सल का त्योहार
बोधि|Bodhi|u|Awakening|ज्ञान
बोधिसत्व|Bodhisattva|b|One on the path to awakening|ज्ञान के पथ का पथिक
बोधायन|Bodhayan|b|A sage and mathematician|एक ऋषि और गणितज्ञ
भरत|Bharat|b|Rama's brother|राम के भाई
भास्कर|Bhaskar|b|The Sun|सूर्य
भानु|Bhanu|b|The Sun|सूरज
भार्गव|Bhargav|b|A descendant of Bhrigu|भृगु का वंशज
भावेश|Bhavesh|b|A name of Shiva|शिव का एक नाम
भाविक|Bhavik|b|Devout|श्रद्धालु
भगीरथ|Bhagirath|b|The king who brought the Ganga|गंगा को लाने वाले राजा
भव्य|Bhavya|u|Magnificent|शानदार
भावना|Bhavana|g|Feeling|मन का भाव
भारती|Bharati|g|A name of Saraswati|सरस्वती का एक नाम
भक्ति|Bhakti|g|Devotion|श्रद्धा
भवानी|Bhavani|g|A name of Parvati|पार्वती का एक नाम
भाग्यश्री|Bhagyashree|g|Fortunate; Lakshmi|भाग्यशाली; लक्ष्मी
भार्गवी|Bhargavi|g|A name of Lakshmi|लक्ष्मी का एक नाम
भानुमती|Bhanumati|g|Luminous|तेजस्विनी
भीम|Bhim|b|The mighty Pandava|बलशाली पांडव
भीष्म|Bhishma|b|Keeper of a great vow|महान प्रतिज्ञा वाले
भीमसेन|Bhimsen|b|One with a mighty army|विशाल सेना वाला
भीमेश|Bhimesh|b|A name of Shiva|शिव का एक नाम
भृगु|Bhrigu|b|A Vedic sage|एक वैदिक ऋषि
भीमा|Bhima|g|A form of Durga; a river|दुर्गा का एक रूप; एक नदी
भुवन|Bhuvan|b|The world|संसार
भूपेंद्र|Bhupendra|b|King of kings|राजाओं का राजा
भूषण|Bhushan|b|An ornament|गहना
भूपेश|Bhupesh|b|A king|राजा
भुवनेश|Bhuvnesh|b|Lord of the world|संसार के स्वामी
भूदेव|Bhudev|b|Lord of the earth|धरती का स्वामी
भूमि|Bhumi|g|The earth|धरती
भूमिका|Bhumika|g|The earth; a role|धरती; किरदार
भुवना|Bhuvana|g|The world|सृष्टि
भुवनेश्वरी|Bhuvaneshwari|g|Goddess of the world|संसार की देवी
भूमिजा|Bhumija|g|Sita, born of the earth|धरती की पुत्री सीता
भैरव|Bhairav|b|A form of Shiva; a raga|शिव का एक रूप; एक राग
भैरवी|Bhairavi|g|A form of Durga; a raga|दुर्गा का एक रूप; एक रागिनी
भोला|Bhola|b|Innocent; Shiva|सरल; शिव
भोलानाथ|Bholanath|b|A name of Shiva|शिव का एक नाम
भोज|Bhoj|b|The scholar king of Dhar|धार के विद्वान राजा
भौमिक|Bhaumik|b|Of the earth|धरती से जुड़ा
भौमी|Bhaumi|g|Sita, daughter of the earth|धरती की पुत्री सीता
माधव|Madhav|b|A name of Krishna|कृष्ण का एक नाम
मानव|Manav|b|A human being|मनुष्य
मनीष|Manish|b|Wise|बुद्धिमान
मनोज|Manoj|b|Born of the mind|मन से जन्मा
मयंक|Mayank|b|The Moon|चाँद
महेश|Mahesh|b|A name of Shiva|शिव का एक नाम
मनन|Manan|b|Contemplation|चिंतन
मयूर|Mayur|b|A peacock|मोर
मानस|Manas|b|The mind|मन
मल्हार|Malhar|b|A raga of the rains|वर्षा का राग
मधुर|Madhur|b|Sweet|मीठा
माधुरी|Madhuri|g|Sweetness|मिठास
मानसी|Mansi|g|Of the mind; Saraswati|मन की; सरस्वती
मनीषा|Manisha|g|Intellect|बुद्धि
माया|Maya|g|Wondrous power|अद्भुत शक्ति
मालती|Malati|g|A fragrant vine|एक सुगंधित बेल
मल्लिका|Mallika|g|Jasmine|बेला का फूल
ममता|Mamta|g|A mother's love|माँ का स्नेह
महिमा|Mahima|g|Glory|गौरव
मंजरी|Manjari|g|A spray of blossoms|बौर
माधवी|Madhavi|g|A spring vine|वसंत की एक बेल
मिहिर|Mihir|b|The Sun|सूर्य
मिलिंद|Milind|b|A honeybee|भौंरा
मिलन|Milan|b|Union|मेल
मिथिलेश|Mithilesh|b|Janaka, king of Mithila|मिथिला के राजा जनक
मितेश|Mitesh|b|One of few desires|कम इच्छाओं वाला
मीत|Meet|b|A friend|मित्र
मृदुल|Mridul|b|Gentle|कोमल
मृगांक|Mrigank|b|The Moon|चंद्रमा
मीरा|Meera|g|Krishna's poet-devotee|कृष्ण की भक्त कवयित्री
मीनाक्षी|Meenakshi|g|The goddess of Madurai|मदुरै की देवी
मिताली|Mitali|g|Friendship|दोस्ती
मीनल|Meenal|g|A precious stone|एक रत्न
मिहिका|Mihika|g|Mist|कोहरा
मिष्टी|Mishti|g|Sweet|मीठी
मृणालिनी|Mrinalini|g|A lotus|कमलिनी
मृदुला|Mridula|g|Gentle|कोमल
मुकेश|Mukesh|b|A name of Shiva|शिव का एक नाम
मुकुल|Mukul|b|A bud|कली
मुकुंद|Mukund|b|Krishna, giver of freedom|मुक्ति देने वाले कृष्ण
मुरली|Murali|b|A flute|बाँसुरी
मुरारी|Murari|b|A name of Krishna|कृष्ण का एक नाम
मुदित|Mudit|b|Joyful|प्रसन्न
मुनीश|Munish|b|Chief of sages|मुनियों में श्रेष्ठ
मुस्कान|Muskan|g|A smile|मुस्कुराहट
मुक्ता|Mukta|g|A pearl|मोती
मुग्धा|Mugdha|g|Enchanted|मोहित
मुदिता|Mudita|g|Joy in others' happiness|दूसरों के सुख में खुशी
मुक्ति|Mukti|g|Freedom|आज़ादी
मेघ|Megh|b|A cloud|बादल
मेहुल|Mehul|b|Rain|वर्षा
मेधांश|Medhansh|b|Born with intelligence|बुद्धि का अंश
मेघराज|Meghraj|b|King of clouds|बादलों का राजा
मैत्रेय|Maitreya|b|Friendly; a sage|मित्रवत; एक ऋषि
मैनाक|Mainak|b|A mountain of legend|पुराणों का एक पर्वत
मेघा|Megha|g|A cloud|बादल
मेघना|Meghna|g|A river of Bengal|बंगाल की एक नदी
मेधा|Medha|g|Intelligence|बुद्धि
मेनका|Menaka|g|A celestial dancer|एक अप्सरा
मेहर|Meher|g|Grace|कृपा
मैथिली|Maithili|g|Sita, princess of Mithila|मिथिला की राजकुमारी सीता
मैत्री|Maitri|g|Friendship|दोस्ती
मैत्रेयी|Maitreyi|g|A Vedic philosopher|एक वैदिक विदुषी
मोहन|Mohan|b|Charming; Krishna|मन मोहने वाले कृष्ण
मोहित|Mohit|b|Enchanted|मुग्ध
मोक्ष|Moksh|b|Liberation|मुक्ति
मोहक|Mohak|b|Attractive|लुभावना
मोतीलाल|Motilal|b|Dear as a pearl|मोती जैसा प्यारा
मौलिक|Maulik|b|Original|अनूठा
मोहिनी|Mohini|g|Enchanting|मन मोहने वाली
मोहना|Mohana|g|Charming|मनमोहक
मोक्षदा|Mokshada|g|Giver of liberation|मुक्ति देने वाली
मौसमी|Mausami|g|Of the season|ऋतु की
मौली|Mauli|g|A sacred thread|कलावा
यश|Yash|b|Fame|कीर्ति
यशवंत|Yashwant|b|Renowned|यशस्वी
यतिन|Yatin|b|An ascetic|तपस्वी
यथार्थ|Yatharth|b|Truth|सच्चाई
यशपाल|Yashpal|b|Guardian of fame|यश का रक्षक
यज्ञेश|Yagnesh|b|Vishnu, lord of the yajna|यज्ञ के स्वामी विष्णु
यतींद्र|Yatindra|b|Chief of ascetics|तपस्वियों में श्रेष्ठ
यमन|Yaman|b|An evening raga|संध्या का राग
यशस्वी|Yashasvi|u|Glorious|कीर्तिवान
यामिनी|Yamini|g|Night|रात
यमुना|Yamuna|g|A sacred river|एक पवित्र नदी
यशोदा|Yashoda|g|The mother who raised Krishna|कृष्ण को पालने वाली माँ
यशिका|Yashika|g|Famous|यश वाली
यशोधरा|Yashodhara|g|Bearer of glory|यश धारण करने वाली
यशस्विनी|Yashaswini|g|Glorious|कीर्तिवाली
युवराज|Yuvraj|b|A crown prince|राजकुमार
युग|Yug|b|An era|काल
युवान|Yuvan|b|Youthful|युवा
युधिष्ठिर|Yudhishthir|b|The eldest Pandava|सबसे बड़े पांडव
युगल|Yugal|b|A pair|जोड़ा
युगंधर|Yugandhar|b|Upholder of the age|युग को थामने वाला
युक्ता|Yukta|g|Attentive|एकाग्र
युक्ति|Yukti|g|Ingenuity|सूझबूझ
यूथिका|Yuthika|g|Jasmine|जूही का फूल
युविका|Yuvika|g|A young woman|युवती
येशे|Yeshe|u|Wisdom|ज्ञान
येसुदास|Yesudas|b|Servant of Jesus|यीशु का सेवक
योगेश|Yogesh|b|Lord of yoga|योग के स्वामी
योगेंद्र|Yogendra|b|Master of yoga|योग में श्रेष्ठ
योगानंद|Yoganand|b|The joy of yoga|योग का आनंद
योगराज|Yograj|b|King of yogis|योगियों का राजा
योगिता|Yogita|g|Focused|एकाग्र
योगिनी|Yogini|g|A woman adept in yoga|योग साधिका
योगमाया|Yogmaya|g|A form of Durga|दुर्गा का एक रूप
योग्या|Yogya|g|Worthy|काबिल
योगेश्वरी|Yogeshwari|g|Goddess of yoga|योग की देवी
`;
