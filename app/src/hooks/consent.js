import { useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { giveHealthConsent, withdrawHealthConsent } from '../api/account';

export const ConsentContext = createContext(null);

/** Returns `ensureConsent()`, which resolves to whether health data may be stored, asking first if need be. */
export const useHealthConsent = () => useContext(ConsentContext);

export const useGiveConsent = () => useMutation({ mutationFn: giveHealthConsent });

export const useWithdrawConsent = () => useMutation({ mutationFn: withdrawHealthConsent });
