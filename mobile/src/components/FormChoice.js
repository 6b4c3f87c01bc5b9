import { useController } from "react-hook-form";

import Choice from "./Choice";

/** A Choice bound to one field of a react-hook-form. */
export default function FormChoice({ control, name, ...props }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Choice
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
