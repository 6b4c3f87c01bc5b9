// The library's index would also load its hash functions, at the press of MOB.
import { v4 } from "react-native-uuid/dist/v4";

/** A random id for a record. It is not fit for a secret. */
export default function newId() {
  return v4();
}
