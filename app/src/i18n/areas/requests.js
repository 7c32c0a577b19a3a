export const requestTexts = {
 "tr": {
  "home": {
   "greeting": "Merhaba, {{name}}",
   "promise": "Siz anlatın, doğrulanmış uzmanlar açık fiyatla teklif versin.",
   "changeCity": "{{city}}, şehri değiştir",
   "nextVisit": "Sıradaki randevunuz",
   "ask": "Hangi uzmana ihtiyacınız var?",
   "openRequests": "Açık talepleriniz"
  },
  "categoryLines": {
   "physio": "Ağrı, ameliyat ve felç sonrası için evde veya klinikte tedavi",
   "dietitian": "Kilo, hastalık ve gebelikte size özel beslenme planı",
   "psychologist": "Kaygı, stres ve zor dönemlerde psikolojik destek",
   "family_counselor": "Çiftler, ebeveynler ve aile içi iletişim için destek",
   "audiologist": "İşitme testi, işitme cihazı, çınlama ve denge",
   "speech_therapist": "Geç konuşma, kekemelik, ses ve yutma güçlüğü",
   "nursing": "Enjeksiyon, serum, pansuman ve yara bakımı",
   "caregiver": "Gündüz veya gece refakat ve kişisel bakım",
   "childcare": "Saatlik veya tam gün bebek ve çocuk bakımı"
  },
  "needExamples": {
   "physio": "Örnek: Annem iki hafta önce diz protezi ameliyatı oldu. Yürüteçle yürüyor, egzersiz desteği arıyoruz.",
   "dietitian": "Örnek: Yeni tip 2 diyabet tanısı aldım. Vardiyalı işime uyan bir beslenme planı istiyorum.",
   "psychologist": "Örnek: Birkaç aydır kaygılıyım ve uyumakta zorlanıyorum. Haftada bir görüşmek istiyorum.",
   "family_counselor": "Örnek: Ergenlik çağındaki oğlumuzla sık tartışıyoruz. Ailece destek almak istiyoruz.",
   "audiologist": "Örnek: Babam kalabalıkta konuşulanları anlamıyor. İşitme testi ve cihaz önerisi istiyoruz.",
   "speech_therapist": "Örnek: Dört yaşındaki kızım bazı sesleri söyleyemiyor. Değerlendirme istiyoruz.",
   "nursing": "Örnek: Ameliyat yarası için gün aşırı pansuman gerekiyor. Malzemeler evde var.",
   "caregiver": "Örnek: 82 yaşındaki babam için gece refakatçisi arıyoruz. Kalkarken desteğe ihtiyacı var.",
   "childcare": "Örnek: Üç yaşındaki oğlum için hafta içi öğleden sonraları bakıcı arıyorum."
  },
  "requests": {
   "none": "İhtiyacınızı anlatın",
   "noneHint": "Bir uzmanlık seçip talep oluşturun. Teklif almak ücretsizdir.",
   "waiting": "Teklif bekleniyor",
   "offerCount_one": "{{count}} teklif",
   "offerCount_other": "{{count}} teklif",
   "lowest": "En düşük",
   "reach_one": "{{count}} doğrulanmış uzman görecek",
   "reach_other": "{{count}} doğrulanmış uzman görecek",
   "reachPrices": "Liste fiyatları: {{prices}}",
   "noReach": "Burada bu alanda henüz uzman yok",
   "noReachHint": "Talebiniz açık kaldığı sürece yeni katılan uzmanlar da görebilir.",
   "tryNearby": "Yakın bir şehri deneyin. Talebinizi yine de gönderebilirsiniz."
  },
  "newRequest": {
   "where": "Nerede görüşmek istersiniz?",
   "modeLines": {
    "home": "Uzman size gelir",
    "clinic": "Siz uzmana gidersiniz",
    "video": "Uygulama içinden görüşürsünüz"
   },
   "modeMissing": "Nerede görüşmek istediğinizi seçin.",
   "what": "Neye ihtiyacınız var?",
   "need": "İhtiyacınız",
   "needEmpty": "En az {{min}} karakter yazın.",
   "needMore": "En az {{min}} karakter yazın: {{missing}} karakter kaldı.",
   "needLess": "Çok uzun: {{extra}} karakter kısaltın.",
   "privacy": "Yalnızca doğrulanmış uzmanlar okur. Adres ve telefon yazmayın.",
   "emergency": "Acil bir durumda teklif beklemeyin, 112’yi arayın.",
   "when": "Ne zaman?",
   "windows": {
    "thisWeek": "Bu hafta",
    "twoWeeks": "İki hafta içinde",
    "days": "Gün seç"
   },
   "pickDays": "Önce ilk günü, sonra son günü seçin",
   "times": "Uygun saatler",
   "more": "Uzmanın bilmesi iyi olur",
   "careFor": "Kimin için",
   "age": "Yaş",
   "budget": "Bütçe notu",
   "budgetExample": "Örnek: seans başına 1.500 TL",
   "restored": "Kaldığınız yerden devam ediyorsunuz.",
   "startOver": "Baştan başla",
   "post": "Talebi gönder"
  }
 },
 "en": {
  "home": {
   "greeting": "Hello, {{name}}",
   "promise": "Say what you need, and verified experts send openly priced offers.",
   "changeCity": "{{city}}, change city",
   "nextVisit": "Your next appointment",
   "ask": "Who do you need?",
   "openRequests": "Your open requests"
  },
  "categoryLines": {
   "physio": "Treatment at home or in a clinic for pain, or after surgery or a stroke",
   "dietitian": "A meal plan for weight, illness or pregnancy",
   "psychologist": "Support with anxiety, stress and hard times",
   "family_counselor": "Help for couples, parents and families",
   "audiologist": "Hearing tests, hearing aids, tinnitus and balance",
   "speech_therapist": "Late talking, stammering, voice and swallowing",
   "nursing": "Injections, drips, dressings and wound care",
   "caregiver": "Company and personal care, by day or night",
   "childcare": "Baby and child care, by the hour or the day"
  },
  "needExamples": {
   "physio": "For example: My mother had a knee replacement two weeks ago. She uses a walker and needs help with her exercises.",
   "dietitian": "For example: I was just diagnosed with type 2 diabetes and want a meal plan that suits shift work.",
   "psychologist": "For example: I have been anxious and sleeping badly for a few months. I would like weekly sessions.",
   "family_counselor": "For example: We often argue with our teenage son and would like help as a family.",
   "audiologist": "For example: My father cannot follow speech in a crowd. We would like a hearing test and advice on aids.",
   "speech_therapist": "For example: My four-year-old cannot say some sounds. We would like an assessment.",
   "nursing": "For example: A surgical wound needs dressing every other day. We have the supplies.",
   "caregiver": "For example: We need someone to stay overnight with my father, who is 82 and needs help getting up.",
   "childcare": "For example: I need care for my three-year-old on weekday afternoons."
  },
  "requests": {
   "none": "Describe what you need",
   "noneHint": "Choose a kind of expert and post a request. Getting offers is free.",
   "waiting": "Waiting for offers",
   "offerCount_one": "{{count}} offer",
   "offerCount_other": "{{count}} offers",
   "lowest": "From",
   "reach_one": "{{count}} verified expert will see this",
   "reach_other": "{{count}} verified experts will see this",
   "reachPrices": "Listed prices: {{prices}}",
   "noReach": "No such expert here yet",
   "noReachHint": "Experts who join will see your request while it is open.",
   "tryNearby": "Try a nearby city. You can still post your request."
  },
  "newRequest": {
   "where": "Where would you like to meet?",
   "modeLines": {
    "home": "The expert comes to you",
    "clinic": "You go to the expert",
    "video": "You meet in the app"
   },
   "modeMissing": "Choose where you would like to meet.",
   "what": "What do you need?",
   "need": "Your need",
   "needEmpty": "Write at least {{min}} characters.",
   "needMore": "Write at least {{min}} characters: {{missing}} to go.",
   "needLess": "Too long by {{extra}}. Please shorten it.",
   "privacy": "Only verified experts read this. Leave out your address and phone.",
   "emergency": "In an emergency do not wait for offers: call 112.",
   "when": "When?",
   "windows": {
    "thisWeek": "This week",
    "twoWeeks": "Next two weeks",
    "days": "Choose days"
   },
   "pickDays": "Choose the first day, then the last",
   "times": "Preferred times",
   "more": "Good for the expert to know",
   "careFor": "Who it is for",
   "age": "Age",
   "budget": "Budget note",
   "budgetExample": "For example: 1,500 TL a session",
   "restored": "You are continuing your draft.",
   "startOver": "Start over",
   "post": "Post request"
  }
 }
};
