import { useTranslation } from 'react-i18next';
import { accountSchema } from '#rules/schemas/account.js';
import { record } from '#rules/schemas/fields.js';
import { ActionButton } from '../../../atoms/ActionButton';
import { Field } from '../../../atoms/Field';
import { Column } from '../../../atoms/Flex';
import { Surface } from '../../../atoms/Surface';
import { TextBox } from '../../../atoms/TextBox';
import { useChangeMe, useUser } from '../../../hooks/account';
import { useForm } from '../../../hooks/form';
import { CheckRow } from '../../../molecules/CheckRow';
import { Notice } from '../../../molecules/Notice';
import { EntryPage } from '../../../organisms/EntryPage';
import { SignOutLink } from '../SignOutLink';

const schema = record({ role: accountSchema.fields.role.required(), name: accountSchema.fields.name.required() });

const ROLE_LOOKS = { client: { icon: 'hand-heart-outline' }, expert: { icon: 'stethoscope', tone: 'green' } };

export function RoleAndNameScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const changeMe = useChangeMe();
  const form = useForm(schema, { role: user.role, name: user.name });
  const { role } = form.values;
  const send = () => form.submit(changeMe.mutateAsync);
  return (
    <EntryPage title={t('firstRun.title')} below={<SignOutLink />}>
      {user.role ? null : (
        <Field label={t('firstRun.question')} hint={t('firstRun.roleIsFinal')} error={form.errorOf('role')}>
          <Column gap="cards" role="radiogroup" aria-label={t('firstRun.question')}>
            {Object.entries(ROLE_LOOKS).map(([each, look]) => (
              <Surface key={each} flush selected={each === role}>
                <CheckRow
                  {...look}
                  role="radio"
                  title={t(`firstRun.${each}`)}
                  detail={t(`firstRun.${each}Hint`)}
                  value={each === role}
                  onChange={() => form.change({ role: each })}
                />
              </Surface>
            ))}
          </Column>
        </Field>
      )}
      <TextBox
        {...form.field('name')}
        label={t('firstRun.name')}
        hint={role && t(`firstRun.${role}NameHint`)}
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={send}
      />
      <Notice tone="red" text={form.failure} />
      <ActionButton title={t('common.continue')} busy={form.busy} onPress={send} />
    </EntryPage>
  );
}
