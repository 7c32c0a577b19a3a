import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../atoms/ActionButton';
import { Divider } from '../../../atoms/Divider';
import { Portrait } from '../../../atoms/Portrait';
import { Surface } from '../../../atoms/Surface';
import { preferences, setPreference } from '../../../device/preferences';
import { useSignOut, useUser } from '../../../hooks/account';
import { ChoiceChips } from '../../../molecules/ChoiceChips';
import { ListRow } from '../../../molecules/ListRow';
import { ConfirmSheet } from '../../../organisms/ConfirmSheet';
import { Page } from '../../../organisms/Page';
import { useStore } from '../../../utils/store';
import { HideNamesRow } from '../../medications/molecules/HideNamesRow';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];
const THEME_ICONS = { system: 'smartphone', light: 'sun', dark: 'moon' };

function DeviceChoices() {
  const { t, i18n } = useTranslation();
  const { theme } = useStore(preferences);
  const themes = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.themes.${value}`),
  }));
  return (
    <Surface gap="lg">
      <ChoiceChips
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={(language) => setPreference('language', language)}
      />
      <ChoiceChips
        label={t('settings.theme')}
        options={themes}
        value={theme}
        onChange={(chosen) => setPreference('theme', chosen)}
      />
    </Surface>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton variant="quietRed" icon="log-out" title={t('common.signOut')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        open={asking}
        title={t('settings.signOutTitle')}
        text={t('settings.signOutHint')}
        confirmTitle={t('common.signOut')}
        busy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Page>
      <Surface>
        <ListRow
          before={<Portrait name={user.name} photo={user.photoUrl} size={56} />}
          title={user.name}
          detail={user.email}
          note={t(`roles.${user.role}`)}
        />
        <Divider />
        <ListRow
          icon="map-pin"
          title={t('common.city')}
          detail={user.city}
          onPress={() => navigation.navigate('CityPicker')}
        />
      </Surface>
      <DeviceChoices />
      {user.role === 'client' ? <HideNamesRow /> : null}
      <SignOutButton />
    </Page>
  );
}
