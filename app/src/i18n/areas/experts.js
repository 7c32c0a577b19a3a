export const expertTexts = {
 "tr": {
  "experts": {
   "category": "Uzmanlık alanı",
   "sample": "Örnek",
   "from": "En düşük",
   "tryNearby": "Yakın bir şehri deneyin",
   "noneInCity": "{{city}} için henüz doğrulanmış bir uzman yok.",
   "noneInCategory": "{{city}} için bu alanda henüz doğrulanmış bir uzman yok.",
   "nearby_one": "{{km}} km · {{count}} uzman",
   "nearby_other": "{{km}} km · {{count}} uzman",
   "checked": "Belgeleri incelendi",
   "checkedHint": "Kimliği ve mesleki belgesi ekibimizce onaylandı.",
   "cities": "Hizmet verdiği şehirler",
   "clinic": "Klinik adresi",
   "freeCancellation": "24 saat öncesine kadar ücretsiz iptal",
   "later": "Daha geç iptalde: {{terms}}",
   "refund": {
    "0": "İade yapılmaz",
    "50": "Ücretin yarısı iade edilir",
    "100": "Ücretin tamamı iade edilir"
   },
   "prices": "Fiyat listesi",
   "pricesHint": "Ödeyeceğiniz toplam tutar, size gelen teklifte yazar.",
   "reviews": "Değerlendirmeler",
   "reviewsHint": "Yalnızca randevusu tamamlanan danışanlar değerlendirme yazabilir.",
   "accept": "Teklifi kabul et",
   "request": "Talep oluştur",
   "requestHint": "Talebinizi şehrinizde bu alanda çalışan uzmanlar görür."
  }
 },
 "en": {
  "experts": {
   "category": "Category",
   "sample": "Sample",
   "from": "From",
   "tryNearby": "Try a nearby city",
   "noneInCity": "There are no verified experts in {{city}} yet.",
   "noneInCategory": "There are no verified experts of this kind in {{city}} yet.",
   "nearby_one": "{{km}} km · {{count}} expert",
   "nearby_other": "{{km}} km · {{count}} experts",
   "checked": "Documents checked",
   "checkedHint": "Our staff approved their identity document and certificate.",
   "cities": "Works in",
   "clinic": "Clinic address",
   "freeCancellation": "Free cancellation until 24 hours before",
   "later": "After that: {{terms}}",
   "refund": {
    "0": "No refund",
    "50": "Half is refunded",
    "100": "Full refund"
   },
   "prices": "Price list",
   "pricesHint": "The offer you receive states the total that you will pay.",
   "reviews": "Reviews",
   "reviewsHint": "Only clients with a completed appointment can write a review.",
   "accept": "Accept offer",
   "request": "Post a request",
   "requestHint": "Experts of this kind in your city will see your request."
  }
 }
};
