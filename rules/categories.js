export const CATEGORY_IDS = [
  'physio',
  'dietitian',
  'psychologist',
  'family_counselor',
  'audiologist',
  'speech_therapist',
  'nursing',
  'caregiver',
  'childcare',
];

export const CATEGORY_NAMES = {
  tr: {
    physio: 'Fizyoterapist',
    dietitian: 'Diyetisyen',
    psychologist: 'Psikolog',
    family_counselor: 'Aile danışmanı',
    audiologist: 'Odyolog',
    speech_therapist: 'Dil ve konuşma terapisti',
    nursing: 'Hemşire ve evde bakım',
    caregiver: 'Hasta ve yaşlı bakıcısı',
    childcare: 'Çocuk bakıcısı',
  },
  en: {
    physio: 'Physiotherapist',
    dietitian: 'Dietitian',
    psychologist: 'Psychologist',
    family_counselor: 'Family counsellor',
    audiologist: 'Audiologist',
    speech_therapist: 'Speech and language therapist',
    nursing: 'Nurse and home care',
    caregiver: 'Caregiver',
    childcare: 'Childcare provider',
  },
};

export const VISIT_MODES = ['home', 'clinic', 'video'];

const HOME_CATEGORIES = ['physio', 'nursing', 'caregiver'];

/** The modes that a request in this category may ask for, in the order in which they are shown. */
export function requestModes(category) {
  return VISIT_MODES.filter((mode) => mode !== 'home' || HOME_CATEGORIES.includes(category));
}

/** The modes in which an expert may answer a request: nobody is offered a home visit they did not ask for. */
export function offerModes(request) {
  return requestModes(request.category).filter((mode) => mode !== 'home' || request.mode === 'home');
}
