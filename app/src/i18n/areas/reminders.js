export const reminderTexts = {
  tr: {
    reminders: {
      channel: 'İlaç hatırlatmaları',
      title: 'İlaç saati: {{time}}',
      unnamed: 'İlacınızı alma zamanı geldi.',
      taken: 'Aldım',
      skipped: 'Atla',
      renewTitle: 'Hatırlatmaların sürmesi için uygulamayı açın',
      renewBody: 'İlaç saatiniz geldi. Yanımda’yı açtığınızda sonraki hatırlatmalar kurulur.',
    },
  },
  en: {
    reminders: {
      channel: 'Medication reminders',
      title: 'Medication time: {{time}}',
      unnamed: 'It is time to take your medication.',
      taken: 'Taken',
      skipped: 'Skip',
      renewTitle: 'Open the app to keep your reminders coming',
      renewBody: 'A dose is due. Opening Yanımda sets the next reminders.',
    },
  },
};
