import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Spinner } from '../../../../atoms/Spinner';
import { StatusPill } from '../../../../atoms/StatusPill';
import { Surface } from '../../../../atoms/Surface';
import { CATEGORY_LOOKS } from '../../../../constants/looks';
import { useSampleSignIn } from '../../../../hooks/account';
import { ListRow } from '../../../../molecules/ListRow';
import { FailureNotice } from '../../../../molecules/Notice';
import { Section } from '../../../../molecules/Section';

const SHOWN_AT_FIRST = 3;

export function SampleAccounts({ samples }) {
  const { t } = useTranslation();
  const signIn = useSampleSignIn();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? samples : samples.slice(0, SHOWN_AT_FIRST);
  const label = <StatusPill tone="amber" icon="flask-outline" text={t('signIn.trial')} />;
  if (!samples.length) return label;
  return (
    <Surface>
      <Section title={t('signIn.samples')} hint={t('signIn.samplesHint')} after={label}>
        <FailureNotice error={signIn.error} />
        <View>
          {shown.map(({ id, role, name, category }) => (
            <ListRow
              key={id}
              icon={role === 'staff' ? 'shield' : 'user'}
              {...CATEGORY_LOOKS[category]}
              title={name}
              detail={t(category ? `categories.${category}` : `roles.${role}`)}
              after={signIn.isPending && signIn.variables === id ? <Spinner inline /> : undefined}
              disabled={signIn.isPending}
              onPress={() => signIn.mutate(id)}
            />
          ))}
        </View>
        {shown.length < samples.length ? (
          <ActionButton variant="quiet" size="small" title={t('signIn.moreSamples')} onPress={() => setShowAll(true)} />
        ) : null}
      </Section>
    </Surface>
  );
}
