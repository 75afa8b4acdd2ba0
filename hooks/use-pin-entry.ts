import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@domain/pins";
import { useState } from "react";
import { describeError } from "@/libs/api/error-messages";
import { ApiError } from "@/libs/api/errors";
import { playHaptic } from "@/libs/feedback";
import type { VisitControls } from "./use-kiosk-visit";
import { useApi } from "./use-runtime";
import { useIsOnline } from "./use-sync-status";

// Shorter than the default, because the visit can go ahead without an answer.
const IDENTIFY_TIMEOUT_MS = 4000;

const ERROR_MESSAGES = { invalid_pin: "That PIN is not right. Try again." };

export interface PinEntry {
  digitCount: number;
  /** The PIN could not be checked, so it is being entered a second time to catch a typo. */
  isConfirming: boolean;
  isSubmitting: boolean;
  errorMessage: string | null;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  submitPin: () => Promise<void>;
}

export function usePinEntry(startVisit: VisitControls["startVisit"]): PinEntry {
  const api = useApi();
  const isOnline = useIsOnline();
  const [pin, setPin] = useState("");
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function rejectPin(message: string): void {
    playHaptic("Error");
    setFirstPin(null);
    setErrorMessage(message);
  }

  async function verifyPin(): Promise<void> {
    if (pin.length < MIN_PIN_LENGTH)
      return rejectPin(`A PIN has ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`);
    if (pin === firstPin) return startVisit(pin, null);
    if (firstPin !== null) return rejectPin("Those PINs did not match. Start again.");
    if (!isOnline) return setFirstPin(pin);

    try {
      const member = await api.post("/kiosk/identify", {
        body: { kioskPin: pin },
        config: { timeout: IDENTIFY_TIMEOUT_MS },
      });
      await startVisit(pin, member);
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.status < 500;
      if (isRefusal) rejectPin(describeError(error, ERROR_MESSAGES));
      else setFirstPin(pin);
    }
  }

  return {
    digitCount: pin.length,
    isConfirming: firstPin !== null,
    isSubmitting,
    errorMessage,
    appendDigit(digit) {
      setErrorMessage(null);
      setPin((previousPin) => (previousPin + digit).slice(0, MAX_PIN_LENGTH));
    },
    deleteDigit: () => setPin((previousPin) => previousPin.slice(0, -1)),
    async submitPin() {
      setIsSubmitting(true);
      await verifyPin();
      setPin("");
      setIsSubmitting(false);
    },
  };
}
