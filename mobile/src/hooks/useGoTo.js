import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Opens a screen, going back to it if it is already in the stack. */
export default function useGoTo() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => navigation.navigate(name, params, { pop: true }),
    [navigation],
  );
}
