// Every kind of notification: the Settings switch it belongs to, the screen it opens and what it says.
// The texts also go out as pushes and emails, so they never name a category, service or need.
const request = ({ requestId }) => `/requests/${requestId}`;
const ownOffer = ({ requestId }) => `/requests/${requestId}/offer`;
const course = ({ courseId }) => `/courses/${courseId}`;
const visit = ({ appointmentId }) => `/appointments/${appointmentId}`;
const thread = ({ requestId, expertId }) => `/chat/${requestId}/${expertId}`;
const profile = () => '/my-profile';

const notice = (group, path, tr, en) => ({ group, path, text: { tr, en } });

export const NOTICES = {
  request_matched: notice('requests', () => '/feed', 'Size uygun yeni talepler var', 'There are new requests for you'),
  request_direct: notice(
    'requests',
    (refs) => (refs.courseId ? course : ownOffer)(refs),
    'Bir danışanınız yeniden randevu istiyor',
    'A client asks to book you again',
  ),
  request_expired: notice('offers', request, 'Talebinizin süresi doldu', 'Your request has expired'),
  offer_received: notice('offers', request, 'Yeni bir teklif aldınız', 'You have a new offer'),
  course_answered: notice(
    'offers',
    course,
    'Uzmanınız istediğiniz günler için teklif gönderdi',
    'Your expert has answered your dates',
  ),
  offer_revised: notice('offers', request, 'Aldığınız bir teklif güncellendi', 'An offer to you was revised'),
  offer_unpayable: notice(
    'offers',
    request,
    'Bir teklifin saati artık uygun değil',
    'An offer’s time is no longer available',
  ),
  offer_needs_time: notice('offers', ownOffer, 'Teklifiniz için yeni bir saat seçin', 'Your offer needs a new time'),
  offer_declined: notice(
    'offers',
    ownOffer,
    'Teklif verdiğiniz bir talep kapandı',
    'A request you offered on has closed',
  ),
  booking_confirmed: notice('bookings', visit, 'Randevunuz onaylandı', 'Your appointment is confirmed'),
  booking_received: notice(
    'bookings',
    visit,
    'Teklifiniz kabul edildi, yeni bir randevunuz var',
    'Your offer was accepted: you have a new appointment',
  ),
  payment_returned: notice(
    'bookings',
    request,
    'Randevu oluşturulamadı, ödemeniz iade ediliyor',
    'No booking was made, and your payment is being refunded',
  ),
  message_received: notice('messages', thread, 'Yeni bir mesajınız var', 'You have a new message'),
  move_asked: notice(
    'bookings',
    visit,
    'Randevunuz için saat değişikliği istendi',
    'Another time was asked for your appointment',
  ),
  cancellation_asked: notice(
    'bookings',
    visit,
    'Randevunuz için iptal istendi',
    'A cancellation was asked for your appointment',
  ),
  cancellation_waiting: notice(
    'bookings',
    visit,
    'Bir iptal isteği yanıtınızı bekliyor',
    'A cancellation request is waiting for you',
  ),
  change_agreed: notice('bookings', visit, 'Danışanınız önerinizi kabul etti', 'Your client agreed to your proposal'),
  change_withdrawn: notice(
    'bookings',
    visit,
    'Randevunuzla ilgili istek geri çekildi',
    'A request about your appointment was taken back',
  ),
  visit_moved: notice('bookings', visit, 'Randevunuzun saati değişti', 'Your appointment has moved'),
  visit_cancelled: notice('bookings', visit, 'Randevunuz iptal edildi', 'Your appointment was cancelled'),
  visit_completed: notice(
    'bookings',
    visit,
    'Randevunuz tamamlandı olarak işaretlendi',
    'Your appointment was marked as completed',
  ),
  visit_no_show: notice(
    'bookings',
    visit,
    'Randevuya gelmediğiniz bildirildi. Doğru mu?',
    'You were marked as not having come. Is that right?',
  ),
  visit_disputed: notice(
    'bookings',
    visit,
    'Bir randevunuz incelemeye alındı',
    'Our team is looking into an appointment of yours',
  ),
  dispute_settled: notice(
    'bookings',
    visit,
    'İncelenen randevunuz için karar verildi',
    'Our team has decided on your appointment',
  ),
  visit_in_a_day: notice('bookings', visit, 'Randevunuza bir günden az kaldı', 'Your appointment is within a day'),
  visit_in_an_hour: notice('bookings', visit, 'Randevunuza bir saatten az kaldı', 'Your appointment is within an hour'),
  review_received: notice('bookings', visit, 'Yeni bir değerlendirme aldınız', 'You have a new review'),
  payout_recorded: notice(
    'bookings',
    () => '/earnings',
    'Kazancınız hesabınıza gönderildi',
    'Your earnings were sent to your account',
  ),
  verification_approved: notice('verification', profile, 'Belgeleriniz onaylandı', 'Your documents were approved'),
  verification_rejected: notice(
    'verification',
    profile,
    'Belgelerinizde düzeltme gerekiyor',
    'Your documents need a correction',
  ),
};

export const noticeText = (kind, language) => NOTICES[kind]?.text[language];

export const noticePath = (kind, refs) => NOTICES[kind]?.path(refs);
