import { useState } from 'react';
import { FEATURES } from '../config/features';
import { useFreshUser, useLanguageOnServer, useUser } from '../hooks/account';
import { useLiveUpdates } from '../hooks/connection';
import { addTexts } from '../i18n';
import * as areas from '../i18n/areas';
import { ConsentGate } from '../screens/account/Consent';
import { FirstCityScreen } from '../screens/entry/CityPicker';
import { RoleAndNameScreen } from '../screens/entry/RoleAndName';
import { StaffNoticeScreen } from '../screens/entry/StaffNotice';
import { AppNavigator } from './AppNavigator';

addTexts(areas);

export const cleanUpFeatures = (accountId) =>
  Promise.allSettled(FEATURES.map(async (feature) => feature.cleanUp?.(accountId)));

function Workspace({ firstRun }) {
  useLiveUpdates(FEATURES);
  useFreshUser();
  useLanguageOnServer();
  return (
    <ConsentGate>
      <AppNavigator firstRun={firstRun} />
      {FEATURES.map(({ Companion }, index) => Companion && <Companion key={index} />)}
    </ConsentGate>
  );
}

export function SignedInApp() {
  const user = useUser();
  const [firstRun] = useState(!user.city);
  if (user.role === 'staff') return <StaffNoticeScreen />;
  if (!user.role || !user.name) return <RoleAndNameScreen />;
  if (!user.city) return <FirstCityScreen />;
  return <Workspace firstRun={firstRun} />;
}
