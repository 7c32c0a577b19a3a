export const requestDetailTexts = {
 "tr": {
  "requestDetail": {
   "status": "Durum",
   "reviewing": "Uzmanlar talebinizi inceliyor",
   "reviewingHint": "Teklifler geldikçe burada görünür, size de haber veririz.",
   "offers": "Teklifler",
   "earlierOffers": "Önceki teklifler",
   "sort": "Teklifleri sırala",
   "orders": {
    "price": "Fiyata göre",
    "rating": "Puana göre",
    "time": "Tarihe göre"
   },
   "marks": {
    "price": "En düşük fiyat",
    "rating": "En yüksek puan",
    "time": "En erken"
   },
   "sample": "Örnek",
   "listed": "Liste fiyatı {{price}}",
   "inApp": "uygulama içinden",
   "modeDiffers": "Talebinizden farklı: siz “{{mode}}” seçmiştiniz.",
   "revisedFrom": "Uzman teklifini güncelledi. Öncesi: {{price}} · {{time}}",
   "refund": {
    "always": "Başlangıca kadar ücretsiz iptal",
    "earlyPart": "24 saat öncesine kadar ücretsiz iptal, sonra %{{percent}} iade",
    "earlyNone": "24 saat öncesine kadar ücretsiz iptal, sonra iade yok",
    "latePart": "24 saatten az kaldı: iptalde %{{percent}} iade",
    "lateNone": "24 saatten az kaldı: iptalde iade yok"
   },
   "guide": {
    "below": "Alışılmış fiyatların altında",
    "within": "Alışılmış fiyat aralığında",
    "above": "Alışılmış fiyatların üstünde",
    "figures": "{{city}}, {{amount}} randevu: {{low}} – {{high}}, ortanca {{median}}"
   },
   "unpayable": "Bu teklif şu anda kabul edilemiyor",
   "askNewTime": "Uzmana yazıp yeni bir saat isteyebilirsiniz.",
   "message": "Mesaj yaz: {{name}}",
   "accept": "Kabul et",
   "compare": "Karşılaştır",
   "compareChosen": "{{amount}} teklifi karşılaştır",
   "tickAnother": "Bir teklif daha seçin",
   "comparison": "Karşılaştırma",
   "facts": {
    "price": "Toplam ücret",
    "rating": "Puan",
    "time": "Zaman",
    "service": "Hizmet",
    "place": "Yer",
    "refund": "İptal ve iade"
   },
   "endReasons": {
    "revised": "Uzman yerine yeni bir teklif gönderdi.",
    "withdrawn": "Uzman teklifini geri çekti.",
    "other_offer": "Başka bir teklifi seçtiniz.",
    "request_closed": "Talep kapatıldığı için sona erdi.",
    "request_expired": "Talebin süresi dolduğu için sona erdi."
   },
   "notices": {
    "booked": "Bu talep için randevu aldınız",
    "bookedText": "Saat, yer ve makbuz randevu sayfanızda.",
    "closed": "Bu talep kapatıldı",
    "closedText": "Neden: {{reason}}",
    "expired": "Bu talebin süresi doldu",
    "expiredText": "Aynı bilgilerle, yeni tarihler için yeniden gönderebilirsiniz.",
    "paying": "Devam eden bir ödemeniz var",
    "payingText": "Sonuçlanana kadar başka bir teklif kabul edilemez.",
    "direct": "Yalnızca seçtiğiniz uzman görüyor",
    "directText": "Dilerseniz diğer doğrulanmış uzmanlardan da teklif alabilirsiniz."
   },
   "seeVisit": "Randevuyu gör",
   "postAgain": "Yeniden gönder",
   "resumePayment": "Ödemeye dön",
   "openToAll": "Tüm uzmanlara aç",
   "openedToAll": "Talebiniz tüm uzmanlara açıldı",
   "timeline": "Süreç",
   "steps": {
    "posted": "Talep gönderildi",
    "firstOffer": "İlk teklif geldi",
    "lastOffer": "Son teklif geldi",
    "offersAhead": "Uzmanlar teklif verir",
    "bookingAhead": "Bir teklif seçip randevu alırsınız",
    "booked": "Randevu alındı",
    "closed": "Talep kapatıldı",
    "expired": "Süresi doldu"
   },
   "openUntil": "Son gün: {{day}}",
   "close": "Talebi kapat",
   "closeWhy": "Neden kapatıyorsunuz?",
   "closeEffect": "Gelen teklifler sona erer. Teklif veren uzmanlar seçtiğiniz nedeni görür."
  }
 },
 "en": {
  "requestDetail": {
   "status": "Status",
   "reviewing": "Experts are reviewing your request",
   "reviewingHint": "Offers appear here as they arrive, and we will notify you.",
   "offers": "Offers",
   "earlierOffers": "Earlier offers",
   "sort": "Sort offers",
   "orders": {
    "price": "By price",
    "rating": "By rating",
    "time": "By time"
   },
   "marks": {
    "price": "Lowest price",
    "rating": "Best rated",
    "time": "Soonest"
   },
   "sample": "Sample",
   "listed": "Listed at {{price}}",
   "inApp": "in the app",
   "modeDiffers": "Not what you asked for: you chose “{{mode}}”.",
   "revisedFrom": "Revised by the expert. It was {{price}} · {{time}}",
   "refund": {
    "always": "Free cancellation until the start",
    "earlyPart": "Free cancellation until 24 hours before, then {{percent}}% back",
    "earlyNone": "Free cancellation until 24 hours before, then no refund",
    "latePart": "Under 24 hours away: {{percent}}% back if you cancel",
    "lateNone": "Under 24 hours away: no refund if you cancel"
   },
   "guide": {
    "below": "Below the usual prices",
    "within": "Within the usual prices",
    "above": "Above the usual prices",
    "figures": "{{amount}} bookings in {{city}}: {{low}} – {{high}}, median {{median}}"
   },
   "unpayable": "This offer cannot be accepted now",
   "askNewTime": "You can message the expert for a new time.",
   "message": "Message {{name}}",
   "accept": "Accept",
   "compare": "Compare",
   "compareChosen": "Compare {{amount}} offers",
   "tickAnother": "Choose another offer",
   "comparison": "Comparison",
   "facts": {
    "price": "Total price",
    "rating": "Rating",
    "time": "Time",
    "service": "Service",
    "place": "Place",
    "refund": "Cancellation"
   },
   "endReasons": {
    "revised": "The expert sent a new offer in its place.",
    "withdrawn": "The expert withdrew it.",
    "other_offer": "You chose another offer.",
    "request_closed": "It ended when the request was closed.",
    "request_expired": "It ended when the request expired."
   },
   "notices": {
    "booked": "You booked this request",
    "bookedText": "The time, place and receipt are with the appointment.",
    "closed": "This request is closed",
    "closedText": "Reason: {{reason}}",
    "expired": "This request has expired",
    "expiredText": "You can post it again with the same details and new dates.",
    "paying": "A payment is under way",
    "payingText": "No other offer can be accepted until it ends.",
    "direct": "Only your chosen expert sees this",
    "directText": "You can get offers from other verified experts too."
   },
   "seeVisit": "See appointment",
   "postAgain": "Post again",
   "resumePayment": "Back to payment",
   "openToAll": "Open to all experts",
   "openedToAll": "Your request is open to all experts",
   "timeline": "Timeline",
   "steps": {
    "posted": "Request posted",
    "firstOffer": "First offer arrived",
    "lastOffer": "Latest offer arrived",
    "offersAhead": "Experts send offers",
    "bookingAhead": "You choose an offer and book",
    "booked": "Booked",
    "closed": "Request closed",
    "expired": "Expired"
   },
   "openUntil": "Last day: {{day}}",
   "close": "Close request",
   "closeWhy": "Why are you closing it?",
   "closeEffect": "Its offers will end. The experts who sent them will see your reason."
  }
 }
};
