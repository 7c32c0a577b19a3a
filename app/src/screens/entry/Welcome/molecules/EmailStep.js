import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '#rules/schemas/account.js';
import { ActionButton } from '../../../../atoms/ActionButton';
import { TextBox } from '../../../../atoms/TextBox';
import { Txt } from '../../../../atoms/Txt';
import { useRequestCode } from '../../../../hooks/account';
import { useForm } from '../../../../hooks/form';
import { Notice } from '../../../../molecules/Notice';

export function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const form = useForm(codeRequestSchema, { email });
  const requestCode = useRequestCode();
  const send = () => form.submit((body) => requestCode.mutateAsync(body).then(() => onSent(body.email)));
  return (
    <>
      <Txt tone="inkSoft">{t('signIn.intro')}</Txt>
      <TextBox
        {...form.field('email')}
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        icon="mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      {form.errorOf('email') ? null : <Notice tone="red" text={form.failure} />}
      <ActionButton title={t('signIn.sendCode')} busy={form.busy} onPress={send} />
    </>
  );
}
