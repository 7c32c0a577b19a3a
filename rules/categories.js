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
