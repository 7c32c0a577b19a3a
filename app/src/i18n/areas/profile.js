export const profileTexts = {
 "tr": {
  "application": {
   "steps": {
    "about": "Profil",
    "work": "Hizmetler",
    "documents": "Belgeler"
   },
   "parts": {
    "about": "Fotoğraf ve tanıtım",
    "work": "Hizmetler ve fiyatlar",
    "documents": "Belgelerim"
   },
   "previous": "Önceki",
   "finish": "Başvuruyu tamamla",
   "toFeed": "Taleplere git",
   "resume": "Başvuruya devam et",
   "completeDocuments": "Belgeleri tamamla",
   "restored": "Kaydetmediğiniz değişiklikleri geri getirdik.",
   "discard": "Değişiklikleri sil",
   "about": {
    "title": "Kendinizi tanıtın",
    "lead": "Danışanlar, teklifinizi seçmeden önce bu bilgilere bakar.",
    "photoHint": "Yüzünüzün net göründüğü bir fotoğraf seçin. Konum bilgisi silinir.",
    "addPhoto": "Fotoğraf ekle",
    "changePhoto": "Fotoğrafı değiştir",
    "name": "Ad ve soyad",
    "nameHint": "Kimliğinizde yazdığı gibi.",
    "renamed": "Adınızı değiştirirseniz yeniden onaylanmanız gerekir. O zamana kadar teklif veremezsiniz ve gönderdiğiniz teklifler ödenemez.",
    "bio": "Hakkınızda",
    "bioExample": "Eğitiminiz, deneyiminiz ve en çok kimlerle çalıştığınız…"
   },
   "work": {
    "title": "Hangi hizmetleri veriyorsunuz?",
    "lead": "Yalnızca seçtiğiniz alan ve şehirlerdeki talepleri görürsünüz.",
    "categories": "Uzmanlık alanlarınız",
    "cities": "Çalıştığınız şehirler",
    "added": "Yeni alan, belgesini yükleyip onay aldığınızda açılır. Onaylı alanlarınızda çalışmaya devam edersiniz.",
    "pricesHint": "Verdiğiniz hizmetlere fiyat yazın, diğerlerini boş bırakın. Fiyatı her teklifte değiştirebilirsiniz.",
    "noPrices": "En az bir hizmete fiyat yazın.",
    "refund": "Geç iptal koşulunuz",
    "refundHint": "Danışan, randevuya 24 saatten az kala iptal isterse uygulanır.",
    "clinicHint": "Klinikte randevu teklif edebilmek için gerekir. Profilinizde görünür.",
    "ibanHint": "Kazancınız bu hesaba gönderilir. Danışanlar görmez."
   },
   "documents": {
    "title": "Belgelerinizi yükleyin",
    "lead": "PDF veya fotoğraf olabilir. Her dosya en fazla 10 MB.",
    "identity": "Kimlik belgesi",
    "certificate": "{{category}} belgesi",
    "identityHint": "Kimlik kartı, sürücü belgesi veya pasaport.",
    "certificateHint": "Diploma, sertifika veya e-Devlet mezun belgesi.",
    "add": "Dosya yükle",
    "addAnother": "Yeni dosya ekle",
    "fromPhotos": "Galeriden seç",
    "uploading": "Yükleniyor: %{{percent}}",
    "pdf": "PDF belgesi",
    "picture": "Fotoğraf",
    "removeTitle": "Dosya kaldırılsın mı?",
    "missing": "Kimlik belgenizi ve en az bir mesleki belgenizi yükleyin.",
    "received": "Belgeleriniz ekibimize ulaştı ve inceleme sırasına alındı.",
    "resubmit": "Yeni bir dosya yüklediğinizde başvurunuz yeniden incelenir.",
    "newIdentity": "Yeni bir kimlik yüklerseniz yeniden onaylanana kadar teklif veremezsiniz.",
    "privacy": "Belgeleriniz şifreli saklanır. Yalnızca doğrulama ekibimiz görür."
   },
   "slots": {
    "missing": "Yüklenmedi",
    "uploaded": "Yüklendi",
    "approved": "Onaylandı",
    "rejected": "Düzeltme gerekiyor"
   },
   "stages": {
    "unstarted": {
     "title": "Üç adımda başvurun",
     "text": "Kendinizi tanıtın, fiyatlarınızı yazın ve belgelerinizi yükleyin. Onaylanınca teklif vermeye başlarsınız."
    },
    "needs_documents": {
     "title": "Son bir adım kaldı",
     "text": "Kimliğinizi ve mesleki belgenizi yüklediğinizde inceleme başlar."
    },
    "pending": {
     "title": "Başvurunuz inceleniyor",
     "text": "Sonucu size bildireceğiz. Onaylanınca talepleri görüp teklif verebilirsiniz."
    },
    "rejected": {
     "title": "Başvurunuz onaylanmadı",
     "text": "Aşağıdaki eksiği giderdiğinizde yeniden inceleyeceğiz."
    },
    "approved": {
     "title": "Başvurunuz onaylandı",
     "text": "Belgesi onaylanan alanlarda teklif verebilirsiniz."
    },
    "suspended": {
     "title": "Hesabınız askıya alındı",
     "text": "Bu sürede profiliniz danışanlara görünmez ve teklif veremezsiniz."
    }
   }
  },
  "ownProfile": {
   "preview": "Danışan gözüyle bak",
   "about": "Adınız, fotoğrafınız ve tanıtım yazınız",
   "noPhoto": "Henüz fotoğraf eklemediniz",
   "services_one": "{{count}} hizmet",
   "services_other": "{{count}} hizmet",
   "documents_one": "{{count}} dosya",
   "documents_other": "{{count}} dosya",
   "Availability": "Saatler, izinler ve gittiğiniz ilçeler",
   "Earnings": "Bekleyen ve ödenen tutarlar",
   "noIban": "Kazancınızı gönderebilmemiz için IBAN’ınız gerekiyor.",
   "addIban": "IBAN ekle"
  },
  "availability": {
   "lead": "Teklif verirken yalnızca bu düzene uyan saatleri görürsünüz. Hepsi isteğe bağlıdır.",
   "hours": "Çalışma saatleri",
   "limitHours": "Belirli saatlerde çalışıyorum",
   "hoursOff": "Şu an her gün ve her saat açık.",
   "hoursOn": "Türkiye saatiyle. Gece vardiyası ertesi güne sarkabilir.",
   "days": "Çalıştığınız günler",
   "from": "Başlangıç",
   "to": "Bitiş",
   "blocks": "Kapalı zamanlar",
   "blocksHint": "İzin ve tatil günleriniz. Alınmış randevular etkilenmez.",
   "addBlock": "Kapalı zaman ekle",
   "blockDays": "İlk ve son gün",
   "wholeDays": "Tüm gün",
   "gap": "İki randevu arasında bırakılacak süre",
   "notice": "Randevudan en az ne kadar önce haber almalısınız?",
   "none": "Gerek yok",
   "districts": "Ev ziyaretine gittiğiniz ilçeler",
   "districtsHint": "İlçe seçerseniz diğer ilçelerdeki ev ziyareti taleplerini görmezsiniz.",
   "allDistricts": "Tüm ilçeler",
   "leaveTitle": "Değişiklikler kaydedilmedi",
   "leave": "Kaydetmeden çık"
  },
  "errors": {
   "upload_over_limit": "Bu dosya 10 MB’tan büyük. Daha küçük bir dosya seçin."
  }
 },
 "en": {
  "application": {
   "steps": {
    "about": "Profile",
    "work": "Services",
    "documents": "Documents"
   },
   "parts": {
    "about": "Photo and bio",
    "work": "Services and prices",
    "documents": "My documents"
   },
   "previous": "Previous",
   "finish": "Finish application",
   "toFeed": "Go to requests",
   "resume": "Continue application",
   "completeDocuments": "Complete documents",
   "restored": "We brought back the changes that you had not saved.",
   "discard": "Discard changes",
   "about": {
    "title": "Introduce yourself",
    "lead": "Clients read this before they choose your offer.",
    "photoHint": "Choose a photo that shows your face clearly. Its location is removed.",
    "addPhoto": "Add photo",
    "changePhoto": "Change photo",
    "name": "Full name",
    "nameHint": "As on your identity document.",
    "renamed": "A new name needs approval again. Until then you cannot send offers, and those you have sent cannot be paid.",
    "bio": "About you",
    "bioExample": "Your training, your experience and whom you mostly work with…"
   },
   "work": {
    "title": "What do you offer?",
    "lead": "You will see requests only in the categories and cities you choose.",
    "categories": "Your categories",
    "cities": "Cities you work in",
    "added": "A new category opens once its certificate is uploaded and approved. Your approved ones go on working.",
    "pricesHint": "Price the services you offer and leave the rest empty. You can change the price in each offer.",
    "noPrices": "Give at least one service a price.",
    "refund": "Your late cancellation terms",
    "refundHint": "Applies when a client asks to cancel less than 24 hours ahead.",
    "clinicHint": "Needed to offer clinic visits. It shows on your profile.",
    "ibanHint": "Your earnings go to this account. Clients do not see it."
   },
   "documents": {
    "title": "Upload your documents",
    "lead": "A PDF or a photo, up to 10 MB each.",
    "identity": "Identity document",
    "certificate": "{{category}} certificate",
    "identityHint": "An identity card, driving licence or passport.",
    "certificateHint": "A diploma, a certificate or an e-Devlet graduation record.",
    "add": "Upload a file",
    "addAnother": "Add another file",
    "fromPhotos": "Choose a photo",
    "uploading": "Uploading: {{percent}}%",
    "pdf": "PDF document",
    "picture": "Photo",
    "removeTitle": "Remove this file?",
    "missing": "Upload your identity document and at least one certificate.",
    "received": "Your documents have reached our staff and are in the queue.",
    "resubmit": "Your application is reviewed again when you upload a new file.",
    "newIdentity": "After a new identity document you cannot send offers until you are approved again.",
    "privacy": "Your documents are stored encrypted. Only our verification staff see them."
   },
   "slots": {
    "missing": "Not uploaded",
    "uploaded": "Uploaded",
    "approved": "Approved",
    "rejected": "Needs a correction"
   },
   "stages": {
    "unstarted": {
     "title": "Apply in three steps",
     "text": "Introduce yourself, set your prices and upload your documents. Once approved, you can send offers."
    },
    "needs_documents": {
     "title": "One step to go",
     "text": "The review starts when your identity document and certificate are in."
    },
    "pending": {
     "title": "Your application is under review",
     "text": "We will notify you of the result. Once approved, you can see requests and send offers."
    },
    "rejected": {
     "title": "Your application was not approved",
     "text": "Put this right and we will review it again."
    },
    "approved": {
     "title": "You are approved",
     "text": "You can send offers in each category whose certificate is approved."
    },
    "suspended": {
     "title": "Your account is suspended",
     "text": "Meanwhile clients cannot see your profile, and you cannot send offers."
    }
   }
  },
  "ownProfile": {
   "preview": "See it as clients do",
   "about": "Your name, photo and bio",
   "noPhoto": "You have no photo yet",
   "services_one": "{{count}} service",
   "services_other": "{{count}} services",
   "documents_one": "{{count}} file",
   "documents_other": "{{count}} files",
   "Availability": "Hours, time off and districts",
   "Earnings": "What is due and what was paid",
   "noIban": "We need your IBAN to send your earnings.",
   "addIban": "Add IBAN"
  },
  "availability": {
   "lead": "When you send an offer, you see only the times that fit these settings. All are optional.",
   "hours": "Working hours",
   "limitHours": "I work set hours",
   "hoursOff": "Every day and hour is open now.",
   "hoursOn": "In Türkiye time. A night shift may run into the next day.",
   "days": "Working days",
   "from": "Start",
   "to": "End",
   "blocks": "Time off",
   "blocksHint": "Leave and holidays. Booked appointments stay as they are.",
   "addBlock": "Add time off",
   "blockDays": "First and last day",
   "wholeDays": "All day",
   "gap": "Gap between two visits",
   "notice": "Least notice you need before a visit",
   "none": "None",
   "districts": "Districts you travel to",
   "districtsHint": "If you choose districts, home requests from the others are not shown.",
   "allDistricts": "All districts",
   "leaveTitle": "Your changes are not saved",
   "leave": "Leave without saving"
  },
  "errors": {
   "upload_over_limit": "This file is over 10 MB. Choose a smaller one."
  }
 }
};
