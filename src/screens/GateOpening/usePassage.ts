import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import type { Passage } from '../../navigation/routes';
import { selectIsSocketUp } from '../../redux/connectionSlice';
import { asFailure } from '../../services/failure';
import { type GateRequest, usePassGateMutation } from '../../services/scans';
import { useActiveSessionQuery } from '../../services/sessions';
import { type Progress, progressOf } from './progress';

const POLL_MS = 3000;

interface PassageState {
  progress: Progress;
  retry: (paymentMethodId?: string) => void;
}

function firstRequest(passage: Passage): GateRequest {
  return passage.direction === 'exit' && passage.payload
    ? {
        url: '/scan/exit',
        body: { ...passage.payment, payload: passage.payload },
      }
    : repeatRequest(passage);
}

function repeatRequest(passage: Passage, otherCardId?: string): GateRequest {
  if (passage.direction === 'entry') {
    const { payload, vehicleId } = passage;
    return { url: '/scan/entry', body: { payload, vehicleId } };
  }
  const { sessionId, payment } = passage;
  return {
    url: `/sessions/${sessionId}/retry-payment`,
    body: {
      ...payment,
      paymentMethodId: otherCardId ?? payment.paymentMethodId,
    },
  };
}

/** Sends the driver's request once and follows it to its end. Only a tap sends it again. */
export function usePassage(passage: Passage): PassageState {
  const [passGate, { error, isSuccess }] = usePassGateMutation();
  const [endedAtMs, setEndedAtMs] = useState(Infinity);
  const isSocketUp = useSelector(selectIsSocketUp);
  // A server that died in mid-request announces nothing, so a failure is polled on even with the socket up.
  const { data, fulfilledTimeStamp = 0 } = useActiveSessionQuery(undefined, {
    refetchOnMountOrArgChange: false,
    pollingInterval: isSocketUp && !error ? 0 : POLL_MS,
  });

  function send(request: GateRequest): void {
    passGate(request).then(() => setEndedAtMs(Date.now()));
  }

  const sendFirst = useEffectEvent(() => send(firstRequest(passage)));
  useEffect(() => sendFirst(), []);

  return {
    progress: progressOf(passage, {
      session: data?.session ?? null,
      reply: isSuccess ? 'accepted' : asFailure(error),
      isSessionNewer: fulfilledTimeStamp > endedAtMs,
    }),
    retry(paymentMethodId) {
      setEndedAtMs(Infinity);
      send(repeatRequest(passage, paymentMethodId));
    },
  };
}
