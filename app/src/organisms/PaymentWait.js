import { useTranslation } from 'react-i18next';
import { ActionButton } from '../atoms/ActionButton';
import { FailureNotice, Notice } from '../molecules/Notice';
import { HostedPage } from './HostedPage';
import { useHostedUrl } from './hostedUrl';
import { Sheet } from './Sheet';

// Banks lay their 3-D Secure pages out for a window 400 high.
const CHALLENGE_HEIGHT = 400;

function BankStep({ url, backOut }) {
  const { t } = useTranslation();
  const title = t('checkout.bankStep');
  const leave = () => backOut.mutate();
  const footer = (
    <>
      <FailureNotice error={backOut.error} />
      <ActionButton
        variant="quiet"
        title={t('checkout.backOut')}
        busy={backOut.isPending || backOut.isSuccess}
        onPress={leave}
      />
    </>
  );
  return (
    <Sheet open narrow title={title} onClose={leave} footer={footer}>
      <HostedPage url={useHostedUrl(url)} title={title} height={CHALLENGE_HEIGHT} />
    </Sheet>
  );
}

/** What shows while a `usePayment` waits: the bank's 3-D Secure step, or a word that its answer is on the way. */
export function PaymentWait({ payment: { pending, backOut } }) {
  const { t } = useTranslation();
  if (!pending) return null;
  if (pending.challengeUrl) return <BankStep url={pending.challengeUrl} backOut={backOut} />;
  return <Notice icon="timer-sand" title={t('checkout.waiting')} text={t('checkout.waitingHint')} />;
}
