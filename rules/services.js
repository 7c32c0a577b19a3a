// The fixed catalogue that lets offers compare like with like. Ids are stored, so one is never renamed or removed.
// Rows are [id within the category, usual minutes, Turkish name, English name]. The names are model-labelled.
const CATALOGUE = {
  physio: [
    ['assessment', 60, 'İlk değerlendirme ve tedavi planı', 'First assessment and treatment plan'],
    ['session', 45, 'Fizyoterapi seansı', 'Physiotherapy session'],
    ['orthopaedic', 60, 'Ameliyat sonrası ortopedik rehabilitasyon', 'Orthopaedic rehabilitation after surgery'],
    ['neurological', 60, 'Nörolojik rehabilitasyon', 'Neurological rehabilitation'],
    ['manual', 45, 'Manuel terapi', 'Manual therapy'],
    ['geriatric', 45, 'Yaşlılarda denge ve yürüme eğitimi', 'Balance and gait training for older adults'],
    ['paediatric', 45, 'Çocuk fizyoterapisi', 'Children’s physiotherapy'],
    ['respiratory', 45, 'Solunum fizyoterapisi', 'Respiratory physiotherapy'],
  ],
  dietitian: [
    ['assessment', 60, 'İlk görüşme ve beslenme planı', 'First consultation and meal plan'],
    ['follow_up', 30, 'Kontrol görüşmesi', 'Follow-up consultation'],
    ['clinical', 45, 'Diyabet ve kronik hastalıklarda beslenme', 'Nutrition for diabetes and chronic illness'],
    ['pregnancy', 45, 'Gebelik ve emzirme döneminde beslenme', 'Nutrition in pregnancy and breastfeeding'],
    ['child', 45, 'Çocuk ve ergen beslenmesi', 'Child and teen nutrition'],
    ['sports', 45, 'Sporcu beslenmesi', 'Sports nutrition'],
  ],
  psychologist: [
    ['assessment', 50, 'İlk görüşme', 'First consultation'],
    ['individual', 50, 'Bireysel terapi seansı', 'Individual therapy session'],
    ['teen', 50, 'Ergen terapisi', 'Therapy for teenagers'],
    ['play', 45, 'Çocuklarla oyun terapisi', 'Play therapy for children'],
    ['testing', 90, 'Psikolojik test ve değerlendirme', 'Psychological testing and assessment'],
  ],
  family_counselor: [
    ['family', 75, 'Aile danışmanlığı seansı', 'Family counselling session'],
    ['couple', 75, 'Çift danışmanlığı', 'Couples counselling'],
    ['premarital', 60, 'Evlilik öncesi danışmanlık', 'Premarital counselling'],
    ['parenting', 60, 'Ebeveyn danışmanlığı', 'Parenting counselling'],
    ['divorce', 60, 'Boşanma sürecinde danışmanlık', 'Counselling through divorce'],
  ],
  audiologist: [
    ['hearing_test', 45, 'İşitme testi', 'Hearing test'],
    ['child_hearing', 45, 'Bebek ve çocuk işitme değerlendirmesi', 'Infant and child hearing assessment'],
    ['hearing_aid', 45, 'İşitme cihazı uygulaması ve ayarı', 'Hearing aid fitting and adjustment'],
    ['tinnitus', 60, 'Kulak çınlaması değerlendirmesi', 'Tinnitus assessment'],
    ['balance', 60, 'Denge (vestibüler) değerlendirmesi', 'Balance (vestibular) assessment'],
  ],
  speech_therapist: [
    ['assessment', 60, 'Dil ve konuşma değerlendirmesi', 'Speech and language assessment'],
    ['articulation', 45, 'Konuşma sesi bozukluğu terapisi', 'Speech sound therapy'],
    ['language_delay', 45, 'Gecikmiş dil ve konuşma terapisi', 'Therapy for language delay'],
    ['stuttering', 45, 'Kekemelik terapisi', 'Stuttering therapy'],
    ['voice', 45, 'Ses terapisi', 'Voice therapy'],
    ['aphasia', 45, 'İnme sonrası konuşma (afazi) terapisi', 'Speech therapy after stroke (aphasia)'],
    ['swallowing', 45, 'Yutma terapisi', 'Swallowing therapy'],
  ],
  nursing: [
    ['assessment', 45, 'Hemşire değerlendirmesi ve bakım planı', 'Nursing assessment and care plan'],
    ['injection', 15, 'Reçeteli enjeksiyon', 'Prescribed injection'],
    ['infusion', 60, 'Reçeteli serum uygulaması', 'Prescribed IV infusion'],
    ['wound', 30, 'Pansuman ve yara bakımı', 'Dressing and wound care'],
    ['catheter', 30, 'Sonda takma ve değişimi', 'Catheter insertion and change'],
    ['post_op', 120, 'Ameliyat sonrası bakım', 'Care after surgery'],
    ['newborn', 90, 'Anne ve yenidoğan bakımı', 'Mother and newborn care'],
  ],
  caregiver: [
    ['half_day', 240, 'Yarım gün bakım', 'Half-day care'],
    ['day_shift', 480, 'Gündüz bakımı', 'Day shift'],
    ['night_shift', 720, 'Gece bakımı', 'Night shift'],
    ['full_day', 1440, '24 saat bakım', '24-hour care'],
    ['personal', 90, 'Banyo ve kişisel bakım', 'Bathing and personal care'],
    ['hospital', 720, 'Hastane refakati', 'Hospital companion'],
  ],
  childcare: [
    ['short', 120, 'Kısa süreli çocuk bakımı', 'Short childcare session'],
    ['half_day', 240, 'Yarım gün çocuk bakımı', 'Half-day childcare'],
    ['full_day', 480, 'Tam gün çocuk bakımı', 'Full-day childcare'],
    ['play', 90, 'Gelişim destekli oyun saati', 'Developmental play session'],
    ['advice', 45, 'Bebek bakımı ve uyku danışmanlığı', 'Baby care and sleep advice'],
  ],
};

export const SERVICES = Object.entries(CATALOGUE).flatMap(([category, rows]) =>
  rows.map(([key, durationMin, tr, en]) => ({ id: `${category}_${key}`, category, name: { tr, en }, durationMin })),
);

const BY_ID = new Map(SERVICES.map((service) => [service.id, service]));

export const serviceById = (id) => BY_ID.get(id);

export const servicesOf = (category) => SERVICES.filter((service) => service.category === category);
