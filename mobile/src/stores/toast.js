import { create } from "zustand";

export const useToast = create(() => ({ toast: null }));

/** Shows a short confirmation for a few seconds. */
export const showToast = (message) => useToast.setState({ toast: { message } });

export const hideToast = () => useToast.setState({ toast: null });
