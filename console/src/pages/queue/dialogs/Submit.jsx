import { Button, ErrorNotice } from "../../../parts/index.js";

/** The end of a dialog's form: why its `action` failed, and its button, after any `others`. */
export const Submit = ({ action, others, children, ...rest }) => (
  <>
    <ErrorNotice error={action.error} ns="queue" />
    <div className="row end">
      {others}
      <Button type="submit" variant="primary" busy={action.isPending} {...rest}>
        {children}
      </Button>
    </div>
  </>
);
