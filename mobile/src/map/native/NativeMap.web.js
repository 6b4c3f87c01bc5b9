/** A browser has no native map. */
export default function NativeMap({ fallback }) {
  return fallback;
}
