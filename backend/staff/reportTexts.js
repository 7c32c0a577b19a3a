export const REPORT_TEXTS = {
  tr: {
    chat: (expert) => `Sohbet: ${expert}`,
    review: (expert) => `Değerlendirme: ${expert}`,
    by: (name) => `Şikâyet eden: ${name}`,
    expert: 'Uzman',
    client: 'Danışan',
    messages: 'Mesajlar (en yenisi üstte)',
    openExpert: 'Uzmanın sayfasını aç',
    close: 'Şikâyeti kapat',
    hide: 'Değerlendirmeyi yayından kaldır',
  },
  en: {
    chat: (expert) => `Chat: ${expert}`,
    review: (expert) => `Review: ${expert}`,
    by: (name) => `Reported by ${name}`,
    expert: 'Expert',
    client: 'Client',
    messages: 'Messages, newest first',
    openExpert: 'Open the expert’s page',
    close: 'Close the report',
    hide: 'Take the review down',
  },
};
