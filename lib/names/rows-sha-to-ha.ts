/** Names that start with श to ह. `name-table.ts` describes the columns. */
export const SHA_TO_HA_ROWS = `
शंकर|Shankar|b|Shiva, who brings good|कल्याण करने वाले शिव
शरद|Sharad|b|Autumn|शरद ऋतु
शशांक|Shashank|b|The Moon|चंद्रमा
शाश्वत|Shashwat|b|Eternal|सदा रहने वाला
श्याम|Shyam|b|The dark Krishna|साँवले कृष्ण
शांति|Shanti|g|Peace|सुकून
शारदा|Sharada|g|A name of Saraswati|सरस्वती का एक नाम
शालिनी|Shalini|g|Courteous|शालीन
श्रद्धा|Shraddha|g|Faith|आस्था
शिव|Shiv|b|The auspicious one|कल्याणकारी
शिवांश|Shivansh|b|Part of Shiva|शिव का अंश
शिशिर|Shishir|b|The cool season|ठंड की ऋतु
शिखर|Shikhar|b|A peak|चोटी
श्रीधर|Shridhar|b|A name of Vishnu|विष्णु का एक नाम
शिवानी|Shivani|g|A name of Parvati|पार्वती का एक नाम
शिखा|Shikha|g|A flame|लौ
शिल्पा|Shilpa|g|A work of art|कलाकृति
शीतल|Sheetal|g|Cool|ठंडक देने वाली
शुभम|Shubham|b|Auspicious|मंगलकारी
शुभंकर|Shubhankar|b|Bringer of good|शुभ करने वाला
शुभा|Shubha|g|Auspicious|मंगलमयी
शुचि|Shuchi|g|Pure|पवित्र
श्रुति|Shruti|g|What is heard; the Vedas|जो सुना गया; वेद
शेखर|Shekhar|b|A crest|शिखर
शैलेश|Shailesh|b|Lord of the mountains|पर्वतों का स्वामी
श्रेयस|Shreyas|b|The highest good|कल्याण
शेफाली|Shefali|g|Night jasmine|हरसिंगार
शैलजा|Shailaja|g|Parvati, born of the mountain|पर्वत की पुत्री पार्वती
श्रेया|Shreya|g|Excellent|श्रेष्ठ
श्वेता|Shweta|g|White, pure|उजली
शोभित|Shobhit|b|Adorned|सजा हुआ
शौर्य|Shaurya|b|Bravery|वीरता
श्लोक|Shlok|b|A verse|संस्कृत का पद
शोभा|Shobha|g|Splendour|सुंदरता
शोभना|Shobhana|g|Beautiful|सुंदर
षण्मुख|Shanmukh|b|The six-faced Kartikeya|छह मुखों वाले कार्तिकेय
षडानन|Shadanan|b|A name of Kartikeya|कार्तिकेय का एक नाम
षष्ठी|Shashthi|g|The goddess who guards children|बच्चों की रक्षक देवी
षोडशी|Shodashi|g|The goddess Tripurasundari|देवी त्रिपुरसुंदरी
सागर|Sagar|b|The ocean|समुद्र
समर्थ|Samarth|b|Capable|सक्षम
समीर|Sameer|b|A breeze|हवा
संजय|Sanjay|b|Victorious|विजयी
सचिन|Sachin|b|A name of Indra|इंद्र का एक नाम
सार्थक|Sarthak|b|Meaningful|अर्थपूर्ण
सात्विक|Satvik|b|Pure in nature|शुद्ध स्वभाव वाला
सत्यम|Satyam|b|Truth|सच
साहिल|Sahil|b|The shore|किनारा
संकल्प|Sankalp|b|Resolve|पक्का इरादा
संदीप|Sandeep|b|A shining lamp|जलता दीपक
साक्षी|Sakshi|g|A witness|गवाह
संध्या|Sandhya|g|Twilight|साँझ
सरिता|Sarita|g|A river|नदी
सान्वी|Saanvi|g|A name of Lakshmi|लक्ष्मी का एक नाम
साधना|Sadhana|g|Devoted practice|तपस्या
संगीता|Sangeeta|g|Musical|संगीतमयी
सरस्वती|Saraswati|g|The goddess of learning|विद्या की देवी
सावित्री|Savitri|g|Of the Sun|सूर्य की शक्ति
समृद्धि|Samriddhi|g|Prosperity|खुशहाली
संस्कृति|Sanskriti|g|Culture|सभ्यता
स्वाति|Swati|g|The star Arcturus|एक नक्षत्र
स्वरा|Swara|g|A musical note|सुर
सिद्धार्थ|Siddharth|b|One who has reached his aim|जिसने लक्ष्य पा लिया
सिद्धांत|Siddhant|b|A principle|उसूल
सिद्धेश|Siddhesh|b|Lord of the adepts|सिद्धों के स्वामी
सीताराम|Sitaram|b|Sita and Rama|सीता और राम
सितांशु|Sitanshu|b|The Moon|चंद्रमा
सृजन|Srijan|b|Creation|रचना
सीता|Sita|g|Rama's wife, born of the furrow|धरती से जन्मी, राम की पत्नी
सिया|Siya|g|A name of Sita|सीता का एक नाम
सिद्धि|Siddhi|g|Accomplishment|सफलता
सीमा|Seema|g|A boundary|हद
सिमरन|Simran|g|Remembrance|स्मरण
सिंधु|Sindhu|g|The ocean; the Indus|सागर; सिंधु नदी
स्मिता|Smita|g|Smiling|मुस्कुराती हुई
सृष्टि|Srishti|g|Creation|संसार
स्मृति|Smriti|g|Memory|याद
सूरज|Suraj|b|The Sun|सूर्य
सुमित|Sumit|b|A good friend|अच्छा मित्र
सुनील|Sunil|b|Deep blue|गहरा नीला
सुधीर|Sudhir|b|Steadfast|धैर्यवान
सुभाष|Subhash|b|Well-spoken|अच्छा बोलने वाला
सुशांत|Sushant|b|Very calm|बहुत शांत
सुयश|Suyash|b|Good repute|अच्छी कीर्ति
सूर्यांश|Suryansh|b|Part of the Sun|सूर्य का अंश
सुदर्शन|Sudarshan|b|Handsome; Vishnu's discus|सुंदर; विष्णु का चक्र
सुधा|Sudha|g|Nectar|अमृत
सुमन|Suman|g|A flower|फूल
सुरभि|Surabhi|g|Fragrance|सुगंध
सुहानी|Suhani|g|Pleasant|मनभावन
सुनीता|Sunita|g|Well-mannered|अच्छे आचरण वाली
सुजाता|Sujata|g|Well-born|कुलीन
सुषमा|Sushma|g|Great beauty|परम शोभा
सुप्रिया|Supriya|g|Much loved|बहुत प्यारी
स्तुति|Stuti|g|Praise|गुणगान
सेतु|Setu|b|A bridge|पुल
सेवक|Sevak|b|One who serves|सेवा करने वाला
सेंथिल|Senthil|b|A name of Murugan|मुरुगन का एक नाम
सेल्वम|Selvam|b|Wealth|संपत्ति
सेजल|Sejal|g|River water|नदी का जल
सेवंती|Sevanti|g|A chrysanthemum|गुलदाउदी
सेल्वी|Selvi|g|A prosperous daughter|समृद्ध बेटी
स्नेहा|Sneha|g|Affection|प्यार
स्नेहल|Snehal|u|Affectionate|स्नेही
सोहम|Soham|b|I am That|मैं वही हूँ
सोमेश|Somesh|b|Shiva, lord of the Moon|चंद्रमा के स्वामी शिव
सोमनाथ|Somnath|b|A name of Shiva|शिव का एक नाम
सोहन|Sohan|b|Handsome|सुंदर
सोपान|Sopan|b|A stairway|सीढ़ी
सौरभ|Saurabh|b|Fragrance|सुगंध
सौमित्र|Saumitra|b|Lakshmana, Sumitra's son|सुमित्रा के पुत्र लक्ष्मण
सोनल|Sonal|g|Golden|सुनहरी
सोनाली|Sonali|g|Golden|सोने जैसी
सोनाक्षी|Sonakshi|g|Golden-eyed|सुनहरी आँखों वाली
सोहिनी|Sohini|g|Lovely; a raga|सुंदर; एक राग
सौम्या|Saumya|g|Gentle|शांत स्वभाव वाली
सौदामिनी|Saudamini|g|Lightning|बिजली
सोनम|Sonam|u|Merit, good fortune|पुण्य, सौभाग्य
हर्ष|Harsh|b|Joy|खुशी
हरि|Hari|b|A name of Vishnu|विष्णु का एक नाम
हरीश|Harish|b|Lord Vishnu|भगवान विष्णु
हार्दिक|Hardik|b|Heartfelt|दिल से
हर्षित|Harshit|b|Joyful|प्रसन्न
हर्षवर्धन|Harshvardhan|b|One who increases joy|खुशी बढ़ाने वाला
हंसराज|Hansraj|b|King of swans|हंसों का राजा
हरप्रीत|Harpreet|u|Love of God|ईश्वर का प्रेम
हर्षिता|Harshita|g|Joyful|प्रसन्न
हंसा|Hansa|g|A swan|हंसिनी
हंसिका|Hansika|g|A little swan|छोटी हंसिनी
हरिणी|Harini|g|A doe|हिरनी
हरिप्रिया|Haripriya|g|Lakshmi, dear to Vishnu|विष्णु की प्रिया लक्ष्मी
हर्षदा|Harshada|g|Giver of joy|खुशी देने वाली
हरलीन|Harleen|g|Absorbed in God|ईश्वर में लीन
हासिनी|Hasini|g|Smiling|हँसमुख
हिमांशु|Himanshu|b|The Moon|चंद्रमा
हितेश|Hitesh|b|One who wishes well|भला चाहने वाला
हिमेश|Himesh|b|Lord of the snows|हिम का स्वामी
हितेंद्र|Hitendra|b|A well-wisher|शुभचिंतक
हीरेन|Hiren|b|Lord of diamonds|हीरों का स्वामी
हिरण्मय|Hiranmay|b|Golden|सुनहरा
हृदय|Hriday|b|The heart|दिल
हिमाद्रि|Himadri|u|The Himalaya|हिमालय
हिमानी|Himani|g|Snow; Parvati|हिम; पार्वती
हिना|Hina|g|Henna|मेहँदी
हीरा|Heera|g|A diamond|सबसे चमकीला रत्न
हीरल|Hiral|g|Lustrous|चमकदार
हिया|Hiya|g|The heart|हृदय
हिमा|Hima|g|Snow|बर्फ़
हितैषी|Hitaishi|g|A well-wisher|भला चाहने वाली
हुकुम|Hukum|b|The divine will|ईश्वर की आज्ञा
हुलास|Hulas|b|Delight|उल्लास
हुनर|Hunar|u|Skill|कला
हुमा|Huma|g|A bird of good fortune|सौभाग्य का पक्षी
हुलसी|Hulsi|g|Joyful; Tulsidas's mother|प्रसन्न; तुलसीदास की माता
हेमंत|Hemant|b|Early winter|सर्दी की शुरुआत
हेमांग|Hemang|b|Golden-limbed|सुनहरे अंगों वाला
हेमेंद्र|Hemendra|b|Lord of gold|सोने का स्वामी
हेमराज|Hemraj|b|King of gold|सोने का राजा
हेरंब|Heramb|b|A name of Ganesha|गणेश का एक नाम
हेमचंद्र|Hemchandra|b|The golden Moon|सुनहरा चाँद
हेमा|Hema|g|Golden|सुनहरी
हेमलता|Hemlata|g|A golden vine|सोने की बेल
हेमांगी|Hemangi|g|Golden-limbed|सुनहरे अंगों वाली
हेतल|Hetal|g|Affectionate|स्नेही
हेमाली|Hemali|g|Gilded|सोने से मढ़ी
हैमवती|Haimavati|g|Parvati, daughter of the Himalaya|हिमालय की पुत्री पार्वती
होमेश|Homesh|b|Lord of the sacred fire|हवन के स्वामी
होशियार|Hoshiyar|b|Clever|समझदार
होमा|Homa|g|A fire offering|हवन
`;
