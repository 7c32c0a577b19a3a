import { useTranslation } from 'react-i18next';
import { ActionButton } from '../atoms/ActionButton';
import { Txt } from '../atoms/Txt';
import { FailureNotice } from '../molecules/Notice';
import { Sheet } from './Sheet';

/** Asks before an action. It stays open, with `busy` and `error`, until its owner closes it. */
export function ConfirmSheet({
  text,
  confirmTitle,
  cancelTitle,
  danger,
  disabled,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <FailureNotice error={error} />
      <ActionButton
        variant={danger ? 'red' : 'solid'}
        title={confirmTitle}
        disabled={disabled}
        busy={busy}
        onPress={() => onConfirm()}
      />
      <ActionButton variant="quiet" title={cancelTitle ?? t('common.cancel')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet narrow {...sheet} footer={footer}>
      {text ? <Txt tone="inkSoft">{text}</Txt> : null}
      {children}
    </Sheet>
  );
}
