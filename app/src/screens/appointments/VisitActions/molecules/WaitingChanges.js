import { useTranslation } from 'react-i18next';
import { agreedMoves, cancellationRefund, openCancellation, waitsOn } from '#rules/states/appointment.js';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Surface } from '../../../../atoms/Surface';
import { useVisitAction } from '../../../../hooks/visits';
import { useFormat } from '../../../../i18n/format';
import { FactRow } from '../../../../molecules/FactRow';
import { ListRow } from '../../../../molecules/ListRow';
import { showFailure, showToast } from '../../../../utils/toast';

function AnswerButton({ visit, change, action, variant }) {
  const { t } = useTranslation();
  const answer = useVisitAction(visit.id, action);
  // The card may be gone before the reply comes, so the toast does not depend on it.
  const press = () => answer.mutateAsync(change).then(() => showToast(t(`visitSteps.answered.${action}`)), showFailure);
  return (
    <ActionButton variant={variant} title={t(`visitSteps.actions.${action}`)} busy={answer.isPending} onPress={press} />
  );
}

function ChangeCard({ visit, change, role, now, actions, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const own = change.askedBy === role;
  const cancelling = change.kind === 'cancel';
  const turn = waitsOn(visit, change, now);
  const canMove = actions.includes('reschedule') && agreedMoves(visit).includes(change) && !openCancellation(visit);
  return (
    <Surface selected={turn === role} gap="cards">
      <ListRow
        icon={cancelling ? 'calendar-remove-outline' : 'calendar-sync-outline'}
        tone="amber"
        title={t(`visitSteps.waiting.${change.kind}`, { context: own ? 'own' : change.askedBy })}
        detail={t(`visitSteps.waiting.on.${turn === role ? 'you' : turn}`)}
      />
      {change.startsAt ? <FactRow label={t('visitSteps.ask.time')} value={format.dateTime(change.startsAt)} /> : null}
      {cancelling ? (
        <FactRow
          label={t('visitSteps.money.refund', { context: role })}
          value={format.lira(cancellationRefund(visit))}
        />
      ) : null}
      {cancelling && actions.includes('cancel') ? (
        <ActionButton title={t('visitSteps.actions.applyCancel')} onPress={() => onOpen({ action: 'cancel' })} />
      ) : null}
      {canMove ? <AnswerButton visit={visit} change={change} action="reschedule" /> : null}
      {!own && !cancelling && actions.includes('agree') ? (
        <AnswerButton visit={visit} change={change} action="agree" />
      ) : null}
      {own && actions.includes('withdraw') ? (
        <AnswerButton visit={visit} change={change} action="withdraw" variant="quiet" />
      ) : null}
    </Surface>
  );
}

/** Each request that waits, and on whom. */
export function WaitingChanges(props) {
  const { visit, now } = props;
  return visit.changes
    .filter((change) => waitsOn(visit, change, now))
    .map((change) => <ChangeCard key={change.id} {...props} change={change} />);
}
