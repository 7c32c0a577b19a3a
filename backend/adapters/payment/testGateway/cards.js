// The only cards that the test gateway takes, each with the token that it becomes.
const card = (token, number, tr, en) => ({ token, number, name: { tr, en } });

export const TEST_CARDS = [
  card('test_ok', '4242 4242 4242 4242', 'Başarılı ödeme', 'Succeeds'),
  card('test_3ds', '4000 0000 0000 3220', '3-D Secure', '3-D Secure'),
  card('test_declined', '4000 0000 0000 0002', 'Reddedilir', 'Is declined'),
  card('test_slow', '4000 0000 0000 0077', 'Yavaş yanıt', 'Slow answer'),
  card('test_lost_reply', '4000 0000 0000 0119', 'Yanıt kaybolur', 'Answer is lost'),
  card('test_refund_fails_once', '4000 0000 0000 5126', 'İade gecikir', 'Refund is late'),
];
