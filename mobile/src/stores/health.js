import { create } from "zustand";

/** `online` is only the phone's opinion: it labels things, and never blocks an attempt. */
export const useHealth = create(() => ({
  online: true,
  storageFailing: false,
}));
