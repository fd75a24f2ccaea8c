import {
  useIsMutating,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Order } from '../../services/api/schema';
import { playSuccessHaptic } from '../../services/feedback';
import {
  deleteUnsentProof,
  isProofRejected,
  readUnsentProof,
  saveUnsentProof,
  uploadProof,
  type UnsentProof,
} from '../../services/unsentProof';
import { useCurrentUser } from '../useCurrentUser';
import { useIsConnected } from '../useIsConnected';
import { useServices } from '../useServices';
import { storeOrder } from './orderCache';

const UNSENT_PROOF_KEY = ['unsentProof'];
const SEND_PROOF_KEY = ['sendProof'];
const RETRY_INTERVAL_MS = 20_000;

export function useUnsentProof(): UnsentProof | null {
  const { platform } = useServices();
  const user = useCurrentUser();
  const { data = null } = useQuery({
    queryKey: UNSENT_PROOF_KEY,
    queryFn: () => readUnsentProof(platform.files, user.id),
    networkMode: 'always',
  });
  return data;
}

export function useHasUnsentProof(): boolean {
  return useUnsentProof() !== null;
}

/** Stores a proof for `useProofUploader` to send, so closing the app mid-upload loses nothing. */
export function useSaveProof(): UseMutationResult<void, Error, UnsentProof> {
  const { platform, queryClient } = useServices();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (proof) => saveUnsentProof(platform.files, user.id, proof),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNSENT_PROOF_KEY }),
  });
}

/** Returns the function that deletes the signed-in account's unsent proof. */
export function useDiscardUnsentProof(): () => Promise<void> {
  const { platform, queryClient } = useServices();
  const user = useCurrentUser();
  return async () => {
    await deleteUnsentProof(platform.files, user.id);
    await queryClient.invalidateQueries({ queryKey: UNSENT_PROOF_KEY });
  };
}

/** One upload attempt. It resolves to null when the proof stays stored for the next attempt. */
export function useSendProof(): UseMutationResult<Order | null, Error, UnsentProof> {
  const services = useServices();
  const discardProof = useDiscardUnsentProof();
  return useMutation({
    mutationKey: SEND_PROOF_KEY,
    mutationFn: (proof) =>
      uploadProof(services, proof).catch((error: unknown) => {
        if (isProofRejected(error)) throw error;
        return null;
      }),
    async onSuccess(order) {
      if (!order) return;
      playSuccessHaptic();
      storeOrder(services, order);
      await discardProof();
    },
    onError: discardProof,
  });
}

export function useIsSendingProof(): boolean {
  return useIsMutating({ mutationKey: SEND_PROOF_KEY }) > 0;
}

/** While mounted, sends the unsent proof: at once, on each reconnect and at an interval. */
export function useProofUploader(): void {
  const proof = useUnsentProof();
  const isConnected = useIsConnected();
  const isSending = useIsSendingProof();
  const sendProof = useSendProof();
  const startUpload = useEffectEvent((unsentProof: UnsentProof) => {
    if (!isSending) sendProof.mutate(unsentProof);
  });

  useEffect(() => {
    if (!proof || !isConnected) return undefined;

    startUpload(proof);
    const timer = setInterval(() => startUpload(proof), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [proof, isConnected]);
}
