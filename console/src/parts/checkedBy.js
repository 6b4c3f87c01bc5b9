import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";

/**
 * A form's resolver from `check(values)`, which lists `{ field, message }` as core's checks do.
 * A nested field is dotted, and the first message of each field reaches `errors` as it is.
 */
export const checkedBy = (check) =>
  standardSchemaResolver({
    "~standard": {
      version: 1,
      vendor: "marine-assistance",
      validate(value) {
        const issues = check(value).map(({ field, message = "invalid" }) => ({
          path: field.split("."),
          message,
        }));
        return issues.length > 0 ? { issues } : { value };
      },
    },
  });
