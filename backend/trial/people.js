// Nobody here exists: every surname is Örnek ("sample"), and the prices and reviews are made up.
const BIG_CITIES = ['İstanbul', 'Ankara', 'İzmir'];

/** `hourTRY` sets the whole price list. Each of `ratings` becomes one review. */
const expert = (id, firstName, category, hourTRY, ratings, about, more) => ({
  id,
  role: 'expert',
  name: `${firstName} Örnek`,
  category,
  cities: [...BIG_CITIES, 'Bursa', 'Antalya'],
  lateRefundPercent: 50,
  bio: `Örnek profil. ${about}`,
  hourTRY,
  ratings,
  ...more,
});

/** The sign-in screen shows the first three. */
// prettier-ignore
export const PEOPLE = [
  { id: 'client', role: 'client', name: 'Ayşe Örnek' },
  expert('physio-1', 'Elif', 'physio', 1800, [5, 5, 4, 5, 5], 'Diz ve kalça protezi sonrası rehabilitasyonda 11 yıllık deneyimim var. Evde ve klinikte çalışıyorum.', { lateRefundPercent: 100 }),
  { id: 'staff', role: 'staff', name: 'Deniz Örnek' },
  expert('physio-2', 'Murat', 'physio', 1500, [5, 4, 4], 'Yaşlılarda denge, yürüme ve düşmeyi önleme üzerine çalışıyorum. Gerekli malzemeyi yanımda getiririm.', { cities: BIG_CITIES }),
  expert('physio-3', 'Selin', 'physio', 1600, [], 'Manuel terapi ve ortopedik rehabilitasyon uyguluyorum. Kliniğimin girişi tekerlekli sandalyeye uygundur.', { cities: ['İstanbul', 'Kocaeli'], lateRefundPercent: 0 }),
  expert('dietitian', 'Zeynep', 'dietitian', 1400, [5, 5, 4], 'Diyabet ve gebelikte, evinizin mutfağına uyan beslenme planları hazırlıyorum.'),
  expert('psychologist', 'Can', 'psychologist', 2400, [5, 5], 'Yetişkin ve ergenlerle kaygı, yas ve uyku sorunları üzerine çalışıyorum.'),
  expert('family-counselor', 'Gül', 'family_counselor', 1800, [4, 5], 'Çiftlere ve ebeveynlere iletişim ve ayrılık süreçlerinde eşlik ediyorum.'),
  expert('audiologist', 'Emre', 'audiologist', 1500, [5, 4], 'Her yaşta işitme testi ve işitme cihazı ayarı yapıyorum.'),
  expert('speech-therapist', 'İpek', 'speech_therapist', 1900, [5, 5, 5], 'Çocuklarda gecikmiş konuşma ve kekemelik, yetişkinlerde inme sonrası terapi alanlarında çalışıyorum.'),
  expert('nurse', 'Hatice', 'nursing', 1400, [5, 4, 5, 5], 'Evde yara bakımı, reçeteli enjeksiyon ve ameliyat sonrası bakım yapıyorum.'),
  expert('caregiver', 'Yusuf', 'caregiver', 300, [4, 5, 4], 'Yaşlı ve yatağa bağlı hastalara gündüz ve gece bakım veriyorum.'),
  expert('childcare', 'Merve', 'childcare', 350, [5, 5], 'Çocuk gelişimi mezunuyum; okul öncesi çocuklarla oyun temelli çalışıyorum.'),
  expert('applicant', 'Burak', 'physio', 1200, [], 'Sporcu yaralanmaları üzerine çalışıyorum.', { awaitsApproval: true }),
];

export const REVIEW_TEXTS = [
  'Örnek yorum: Tam saatinde başladı, her adımı sabırla anlattı.',
  'Örnek yorum: Sorularımızın hepsini yanıtladı; ücret teklifte yazanla aynıydı.',
  null,
];

export const SAMPLE_REQUEST = {
  category: 'physio',
  mode: 'home',
  city: 'İstanbul',
  district: 'Kadıköy',
  need: 'Örnek talep: Annem üç hafta önce diz protezi ameliyatı oldu. Yürüteçle yürüyor; evde egzersiz ve merdiven çalışması için destek arıyoruz.',
  careFor: 'parent',
  ageBand: '65+',
  preferredTimes: ['morning', 'afternoon'],
};

/** Each is for the first free time from `time`, `inDays` days ahead. */
// prettier-ignore
export const SAMPLE_OFFERS = [
  { by: 'physio-1', priceTRY: 1800, mode: 'home', inDays: 2, time: '10:00', message: 'Geçmiş olsun. İlk seansta dizin hareket açıklığına bakar, evde yapabileceği bir program bırakırım.' },
  { by: 'physio-2', priceTRY: 1400, mode: 'home', inDays: 3, time: '14:00', message: 'Merhaba, o gün Kadıköy’deyim. Merdiven çalışmasını kendi apartmanınızda yapabiliriz.' },
  { by: 'physio-3', priceTRY: 1600, mode: 'clinic', inDays: 2, time: '16:00', message: 'Anneniz gelebilirse klinikte paralel bar ve bisikletle çalışabiliriz. Girişte basamak yok.' },
];
