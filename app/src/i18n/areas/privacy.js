export const privacyTexts = {
  tr: {
    privacy: {
      notice: 'Aydınlatma metni',
      consent: 'Sağlık verileri için açık rıza',
      given: 'Verildi. Geri çekmek için dokunun.',
      notGiven: 'Verilmedi',
      withdrawTitle: 'Rızanız geri çekilsin mi?',
      withdrawHint:
        'Açık talepleriniz kapanır; yeni talep ve ilaç kaydı oluşturamazsınız. Aldığınız randevular geçerli kalır.',
      withdraw: 'Rızamı geri çek',
      kept: {
        title: 'Neleri saklıyoruz?',
        text: 'Adınızı, e-posta adresinizi, şehrinizi, taleplerinizi, tekliflerinizi, randevularınızı, mesajlarınızı, ödeme ve ilaç kayıtlarınızı; uzmansanız belgelerinizi ve IBAN’ınızı. Bunları yalnızca bu hizmeti sunmak için kullanırız. Kart numaranız bize ulaşmaz.',
      },
      seen: {
        title: 'Kimler görebilir?',
        text: 'Talebinizi yalnızca ona uygun, doğrulanmış uzmanlar; adınız ve soyadınızın baş harfiyle görür. Ev adresinizi yalnızca randevu aldığınız uzman, ziyaret sonuçlanana kadar görür. Uzman belgelerini yalnızca yetkililer açabilir ve her görüntüleme kaydedilir.',
      },
      safe: {
        title: 'Nasıl koruyoruz?',
        text: 'Talep metinleri, mesajlar, adresler, ilaç kayıtları ve belgeler şifrelenerek saklanır. E-postalarda ve takvim dosyalarında sağlık bilgisi yer almaz.',
      },
      choices: {
        title: 'Seçimleriniz',
        text: 'Sağlık verileriniz için açık rızanızı ayrıca isteriz. Bu rızayı dilediğiniz zaman Ayarlar’dan geri çekebilirsiniz.',
      },
    },
  },
  en: {
    privacy: {
      notice: 'Privacy notice',
      consent: 'Consent for health data',
      given: 'Given. Tap to withdraw it.',
      notGiven: 'Not given',
      withdrawTitle: 'Withdraw your consent?',
      withdrawHint: 'Your open requests close, and you cannot add requests or medications. Booked appointments stand.',
      withdraw: 'Withdraw my consent',
      kept: {
        title: 'What we keep',
        text: 'Your name, email, city, requests, offers, appointments, messages, payment and medication records; for experts, also documents and IBAN. We use them only to provide this service. Your card number never reaches us.',
      },
      seen: {
        title: 'Who sees it',
        text: 'Only matching, verified experts see your request, with your first name and last initial. Only the booked expert sees your home address, until the visit is settled. Only staff can open an expert’s documents, and every view is recorded.',
      },
      safe: {
        title: 'How we protect it',
        text: 'Needs, messages, addresses, medication records and documents are stored encrypted. Emails and calendar files carry no health information.',
      },
      choices: {
        title: 'Your choices',
        text: 'We ask separately for your consent to process health data. You can withdraw it in Settings at any time.',
      },
    },
  },
};
